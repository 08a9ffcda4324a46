// The training set: the manifest's photos, and scenes that are generated from them with a fixed seed.
import type { LabelledRow, ManifestLabel } from '@/scripts/classifier/manifest';

import { createRandom, type Random } from './random';
import { drawDistantPhoto, drawPhoto, positionSubject, renderScene } from './scenes';
import { loadSources, type Sources } from './sources';
import {
  drawAdultTick,
  drawCutout,
  drawEngorgedTick,
  drawInsect,
  drawPaleCutout,
  drawSpider,
} from './subjects';
import { drawSkin, drawSkinMarks, drawSurface } from './surfaces';

const SEED = 1;

/** By the manifest's `category`. */
const DISTANT_COPY_COUNTS: Record<string, number> = { tick: 10, other_arthropod: 2 };

export type HeadName = 'tick' | 'engorged';

export interface Sample {
  label: ManifestLabel;
  /** The only head that is fitted on the sample. By default, both heads are. */
  headName?: HeadName;
  renderPixels: () => Promise<Uint8Array<ArrayBuffer>>;
}

type Draw = (random: Random) => string | Promise<string>;

/** Each sample has its own seed, so a changed `count` leaves the other samples and their cache intact. */
function createSamples(
  seedPrefix: string,
  label: ManifestLabel,
  count: number,
  drawScene: Draw,
): Sample[] {
  return Array.from({ length: count }, (_, index) => ({
    label,
    renderPixels: async () => {
      const random = createRandom(`${SEED}:${seedPrefix}:${index}`);
      return renderScene(random, await drawScene(random));
    },
  }));
}

function listPhotoSamples({ file, path, label, category = '' }: LabelledRow): Sample[] {
  const copyCount = DISTANT_COPY_COUNTS[category] ?? 0;
  return [
    ...createSamples(`photo:${file}`, label, 1, () => drawPhoto(path)),
    ...createSamples(`distant:${file}`, label, copyCount, (random) =>
      drawDistantPhoto(random, path),
    ),
  ];
}

function pickCutout(cutouts: Buffer[], draw = drawCutout): Draw {
  return (random) => draw(random, random.pickItem(cutouts));
}

function listCompositeSamples(sources: Sources): Sample[] {
  const { adults, engorgedTicks, nymphs, arthropodGroups } = sources;

  function composeScene(drawSubject: Draw, minScale = 0.18, maxScale = 0.9): Draw {
    return async (random) =>
      (await drawSurface(random, sources)) +
      positionSubject(random, random.getNumber(minScale, maxScale), await drawSubject(random));
  }

  function drawArthropod(random: Random): Promise<string> {
    return drawCutout(random, random.pickItem(random.pickItem(arthropodGroups)));
  }

  async function drawMarkedSkin(random: Random): Promise<string> {
    return (await drawSkin(random, sources)) + drawSkinMarks(random);
  }

  // Without these, the engorged head associates a smooth body with engorgement and a close-up with
  // an adult. They do not improve the tick head.
  const engorgedHeadSamples = [
    ...createSamples('drawnAdult', 'adult_tick', 300, composeScene(drawAdultTick, 0.1, 0.9)),
    ...createSamples(
      'largeEngorged',
      'engorged_tick',
      60,
      composeScene(pickCutout(engorgedTicks), 0.9, 1.8),
    ),
  ].map((sample): Sample => ({ ...sample, headName: 'engorged' }));

  return [
    ...createSamples('adult', 'adult_tick', 600, composeScene(pickCutout(adults))),
    ...createSamples('engorged', 'engorged_tick', 100, composeScene(pickCutout(engorgedTicks))),
    ...createSamples('drawnEngorged', 'engorged_tick', 200, composeScene(drawEngorgedTick)),
    ...createSamples('nymph', 'nymph', 40, composeScene(pickCutout(nymphs), 0.12, 0.6)),
    ...createSamples(
      'paleAdult',
      'nymph',
      100,
      composeScene(pickCutout(adults, drawPaleCutout), 0.12, 0.45),
    ),
    ...createSamples('arthropod', 'not_tick', 600, composeScene(drawArthropod)),
    ...createSamples('drawnInsect', 'not_tick', 300, composeScene(drawInsect)),
    ...createSamples('drawnSpider', 'not_tick', 120, composeScene(drawSpider, 0.4, 1.1)),
    ...createSamples('tinyAdult', 'adult_tick', 150, composeScene(pickCutout(adults), 0.08, 0.22)),
    ...createSamples('tinyArthropod', 'not_tick', 100, composeScene(drawArthropod, 0.08, 0.22)),
    ...createSamples('tinyInsect', 'not_tick', 100, composeScene(drawInsect, 0.08, 0.25)),
    ...createSamples('largeAdult', 'adult_tick', 80, composeScene(pickCutout(adults), 0.9, 1.8)),
    ...createSamples('largeArthropod', 'not_tick', 80, composeScene(drawArthropod, 0.9, 1.8)),
    ...createSamples('surface', 'not_tick', 150, (random) => drawSurface(random, sources)),
    ...createSamples('skinMarks', 'not_tick', 80, drawMarkedSkin),
    ...engorgedHeadSamples,
  ];
}

export async function listSamples(rows: LabelledRow[]): Promise<Sample[]> {
  return [...rows.flatMap(listPhotoSamples), ...listCompositeSamples(await loadSources(rows))];
}

// Sorts the training manifest into the parts that scenes are composed of.
import type { LabelledRow } from '@/scripts/classifier/manifest';

import { extractCutout } from './cutout';
import type { SurfacePhotos } from './surfaces';

export interface Sources extends SurfacePhotos {
  adults: Buffer[];
  engorgedTicks: Buffer[];
  nymphs: Buffer[];
  /** One list for each `source`, so that a small source of look-alikes is drawn as often as a large one. */
  arthropodGroups: Buffer[][];
}

function selectRows(
  rows: LabelledRow[],
  column: 'label' | 'category',
  value: string,
): LabelledRow[] {
  const selectedRows = rows.filter((row) => row[column] === value);
  if (selectedRows.length === 0) {
    throw new Error(`The training manifest has no row whose ${column} is "${value}"`);
  }
  return selectedRows;
}

async function listCutouts(rows: LabelledRow[]): Promise<Buffer[]> {
  const results = await Promise.all(rows.map((row) => extractCutout(row.path)));
  const cutouts = results.filter((cutout) => cutout !== null);
  if (cutouts.length === 0) {
    throw new Error(
      `At least one of these photos needs a plain background: ${rows.map((row) => row.file).join(', ')}`,
    );
  }
  return cutouts;
}

export async function loadSources(rows: LabelledRow[]): Promise<Sources> {
  const arthropodRows = selectRows(rows, 'category', 'other_arthropod');
  const sourceNames = [...new Set(arthropodRows.map((row) => row.source))];
  return {
    skinPaths: selectRows(rows, 'category', 'lesion').map((row) => row.path),
    objectPaths: selectRows(rows, 'category', 'object').map((row) => row.path),
    adults: await listCutouts(selectRows(rows, 'label', 'adult_tick')),
    engorgedTicks: await listCutouts(selectRows(rows, 'label', 'engorged_tick')),
    nymphs: await listCutouts(selectRows(rows, 'label', 'nymph')),
    arthropodGroups: await Promise.all(
      sourceNames.map((name) => listCutouts(arthropodRows.filter((row) => row.source === name))),
    ),
  };
}

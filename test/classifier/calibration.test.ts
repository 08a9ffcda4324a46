import {
  calibrateHeads,
  crossValidateCalibration,
} from '@/scripts/classifier/training/calibration';

// The first feature is the tick score, and the second is the engorged score.
const HEADS = { tick: { weights: [1, 0], bias: 0 }, engorged: { weights: [0, 1], bias: 0 } };

function createPhoto(label, tickScore, engorgedScore = 0, defect = null) {
  const viewFeatures = Array(3).fill([tickScore, engorgedScore]);
  return { file: `${label}:${tickScore}:${engorgedScore}`, label, defect, viewFeatures };
}

const NEGATIVES = Array.from({ length: 100 }, (_, index) =>
  createPhoto('not_tick', -1 - index / 50),
);
const ADULTS = [createPhoto('adult_tick', 4), createPhoto('adult_tick', 5, 3)];

describe('calibrateHeads', () => {
  it('excludes engorged scores at which the precision is too low', () => {
    const engorgedTicks = [5, 4, 2].map((score) => createPhoto('engorged_tick', 5, score));

    const parameters = calibrateHeads(HEADS, [...NEGATIVES, ...ADULTS, ...engorgedTicks]);

    expect(parameters.minEngorgedScore).toBeCloseTo(4);
  });

  it('disables engorged_tick when no score is precise enough', () => {
    const photos = [...NEGATIVES, ...ADULTS, createPhoto('engorged_tick', 5, 2)];

    expect(calibrateHeads(HEADS, photos).minEngorgedScore).toBe(Number.MAX_SAFE_INTEGER);
  });
});

describe('crossValidateCalibration', () => {
  it('gives not_tick for about half of the negatives, although some are unusable', async () => {
    const negatives = NEGATIVES.map((photo, index) =>
      index >= 80 ? { ...photo, defect: 'blurred' } : photo,
    );

    const outcomes = await crossValidateCalibration(HEADS, [...negatives, ...ADULTS]);

    const notTickCount = outcomes.filter(({ shownLabel }) => shownLabel === 'not_tick').length;
    expect(notTickCount / negatives.length).toBeCloseTo(0.52, 1);
  });
});

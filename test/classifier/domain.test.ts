import { isBlankImage } from '@/lib/domain/classifier/blankCheck';
import {
  computeProbabilities,
  computeScore,
  convertToFeatures,
} from '@/lib/domain/classifier/heads';
import { INPUT_BYTE_LENGTH, INPUT_SIZE } from '@/lib/domain/classifier/modelShape';
import { isBelowNotTickThreshold, selectPrediction } from '@/lib/domain/classifier/prediction';
import { planInputEdits } from '@/lib/domain/classifier/preprocessing';
import { renderView } from '@/lib/domain/classifier/views';

function getOffset(x, y) {
  return (y * INPUT_SIZE + x) * 3;
}

function getPixel(pixels, x, y) {
  return [...pixels.subarray(getOffset(x, y), getOffset(x + 1, y))];
}

function createImageWithPixel(x, y, color, backgroundValue = 0) {
  const pixels = new Uint8Array(INPUT_BYTE_LENGTH).fill(backgroundValue);
  pixels.set(color, getOffset(x, y));
  return pixels;
}

describe('planInputEdits', () => {
  it.each([
    [
      { width: 801, height: 500 },
      { originX: 150, originY: 0, width: 500, height: 500 },
    ],
    [
      { width: 500, height: 800 },
      { originX: 0, originY: 150, width: 500, height: 500 },
    ],
  ])('crops %j to its central square', (size, crop) => {
    expect(planInputEdits(size)[0]).toEqual({ crop });
  });

  it.each([
    [3000, [1500, 750, 375, 299]],
    [599, [300, 299]],
    [598, [299]],
    [1, [299]],
  ])('resizes %i px to the input size in reductions of at most 2×', (edge, widths) => {
    const [, ...resizes] = planInputEdits({ width: edge, height: edge });

    expect(resizes.map(({ resize }) => resize.width)).toEqual(widths);
  });
});

describe('renderView', () => {
  const fullView = { cropFraction: 1, isTransposed: false };
  const color = [200, 100, 50];
  const image = createImageWithPixel(159, 129, color);

  it.each([
    ['keeps', {}, 159, 129],
    ['transposes', { isTransposed: true }, 129, 159],
    ['magnifies', { cropFraction: 0.5 }, 169, 109],
  ])('%s the image', (_action, options, x, y) => {
    expect(getPixel(renderView(image, { ...fullView, ...options }), x, y)).toEqual(color);
  });

  it('interpolates between neighbouring pixels', () => {
    const view = renderView(image, { ...fullView, cropFraction: 0.5 });

    expect(getPixel(view, 170, 109)).toEqual([100, 50, 25]);
  });
});

describe('isBlankImage', () => {
  it('tolerates noise', () => {
    expect(isBlankImage(createImageWithPixel(40, 250, [204, 196, 200], 200))).toBe(true);
  });

  it('returns false for a single dark pixel', () => {
    expect(isBlankImage(createImageWithPixel(40, 250, [90, 60, 40], 200))).toBe(false);
  });
});

describe('convertToFeatures', () => {
  it('returns the square root of each output', () => {
    expect(convertToFeatures(Uint8Array.of(0, 2, 225))).toEqual([0, Math.SQRT2, 15]);
  });
});

describe('computeScore', () => {
  const model = { weights: [Math.log(4)], bias: 0 };

  it('returns the logit that all views share', () => {
    expect(computeScore(model, [[3], [3]])).toBeCloseTo(Math.log(64));
  });

  it('pools odds of 4 and 64 by the mean of their square roots', () => {
    expect(computeScore(model, [[1], [3]])).toBeCloseTo(Math.log(((2 + 8) / 2) ** 2));
  });
});

describe('computeProbabilities', () => {
  const head = { weights: [1], bias: 0, slope: 1, offset: 0, maxProbability: 1 };
  const heads = {
    tick: { ...head, slope: Math.log(2) },
    engorged: { ...head, bias: -2 },
    nymph: { ...head, weights: [0], offset: -Math.log(3) },
  };

  it('divides the calibrated tick probability among the stages', () => {
    expect(computeProbabilities(heads, [[2]])).toEqual({
      adult_tick: expect.closeTo(0.3),
      nymph: expect.closeTo(0.1),
      engorged_tick: expect.closeTo(0.4),
      not_tick: expect.closeTo(0.2),
    });
  });

  it('limits a saturated head to its maxProbability', () => {
    const engorged = { ...head, bias: 100, maxProbability: 0.75 };

    expect(computeProbabilities({ ...heads, engorged }, [[2]]).engorged_tick).toBeCloseTo(
      0.8 * 0.75,
    );
  });
});

describe('selectPrediction', () => {
  const zeroProbabilities = { adult_tick: 0, nymph: 0, engorged_tick: 0, not_tick: 0 };

  it.each([
    [{ adult_tick: 0.6, not_tick: 0.4 }, 'adult_tick', 0.6],
    [{ nymph: 0.7, adult_tick: 0.3 }, 'nymph', 0.7],
    [{ engorged_tick: 0.8, not_tick: 0.2 }, 'engorged_tick', 0.8],
    [{ adult_tick: 0.59, nymph: 0.41 }, 'uncertain', 0.59],
    [{ not_tick: 0.95, adult_tick: 0.05 }, 'not_tick', 0.95],
    [{ not_tick: 0.94, adult_tick: 0.06 }, 'uncertain', 0.94],
  ])('maps %j to %s when not_tick needs 0.95', (probabilities, label, confidence) => {
    expect(selectPrediction({ ...zeroProbabilities, ...probabilities }, 0.95)).toEqual({
      label,
      confidence,
    });
  });
});

describe('isBelowNotTickThreshold', () => {
  it.each([
    ['uncertain', 0.9, true],
    ['uncertain', 0.59, false],
    ['adult_tick', 0.9, false],
  ])('for %s at %f returns %s', (label, confidence, expected) => {
    expect(isBelowNotTickThreshold({ label, confidence })).toBe(expected);
  });
});

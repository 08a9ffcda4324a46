import { computeProbability, computeScore, convertToFeatures } from '@/lib/domain/classifier/heads';
import { INPUT_BYTE_LENGTH, INPUT_SIZE } from '@/lib/domain/classifier/modelShape';
import { planInputEdits } from '@/lib/domain/classifier/preprocessing';
import { renderView } from '@/lib/domain/classifier/views';

function getOffset(x, y) {
  return (y * INPUT_SIZE + x) * 3;
}

function getPixel(pixels, x, y) {
  return [...pixels.subarray(getOffset(x, y), getOffset(x + 1, y))];
}

function createImageWithPixel(x, y, color) {
  const pixels = new Uint8Array(INPUT_BYTE_LENGTH);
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

describe('computeProbability', () => {
  it('applies the slope and the offset to the score', () => {
    const model = { weights: [1], bias: 0, slope: Math.log(2), offset: -Math.log(3) };

    expect(computeProbability(model, [[2]])).toBeCloseTo(4 / 7);
  });
});

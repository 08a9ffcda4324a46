import fc from 'fast-check';

import { computeCoverSize, computeCropRectangle } from '@/lib/domain/crop';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };

function buildSelection(transform = {}, frameEdge = 300) {
  return { frameEdge, transform: { scale: 1, offsetX: 0, offsetY: 0, ...transform } };
}

describe('computeCoverSize', () => {
  it.each([
    [PORTRAIT, { width: 300, height: 400 }],
    [LANDSCAPE, { width: 400, height: 300 }],
  ])('fits the short edge of %j to the frame', (size, expectedSize) => {
    expect(computeCoverSize(size, 300)).toEqual(expectedSize);
  });
});

describe('computeCropRectangle', () => {
  it.each([
    [PORTRAIT, { originX: 0, originY: 500 }],
    [LANDSCAPE, { originX: 500, originY: 0 }],
  ])('returns the centre square of %j at scale 1', (size, expectedOrigin) => {
    expect(computeCropRectangle(size, buildSelection())).toEqual({
      ...expectedOrigin,
      width: 3000,
      height: 3000,
    });
  });

  it('divides the edge by the scale', () => {
    expect(computeCropRectangle(PORTRAIT, buildSelection({ scale: 3 }))).toEqual({
      originX: 1000,
      originY: 1500,
      width: 1000,
      height: 1000,
    });
  });

  it('moves the origin against the offsets', () => {
    const selection = buildSelection({ scale: 2, offsetX: 100, offsetY: -50 });

    expect(computeCropRectangle(PORTRAIT, selection)).toMatchObject({
      originX: 250,
      originY: 1500,
    });
  });

  it('returns the centre square when frameEdge is 0', () => {
    expect(computeCropRectangle(PORTRAIT, buildSelection({}, 0))).toMatchObject({
      originX: 0,
      originY: 500,
    });
  });

  it('returns whole pixels inside the image for any selection', () => {
    const edge = fc.integer({ min: 1, max: 9000 });
    const offset = fc.double({ min: -5000, max: 5000, noNaN: true });
    const sizes = fc.record({ width: edge, height: edge });
    const transforms = fc.record({
      scale: fc.double({ min: 1, max: 12, noNaN: true }),
      offsetX: offset,
      offsetY: offset,
    });

    fc.assert(
      fc.property(sizes, transforms, (size, transform) => {
        const crop = computeCropRectangle(size, buildSelection(transform));

        expect(Object.values(crop).every(Number.isInteger)).toBe(true);
        expect(Math.min(crop.originX, crop.originY, crop.width - 1)).toBeGreaterThanOrEqual(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(size.width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(size.height);
      }),
      { seed: 1 },
    );
  });
});

import { multiplyCameraZoom } from '@/lib/domain/zoom';

describe('multiplyCameraZoom', () => {
  it('returns 1/3 for zoom 0 and factor 2', () => {
    expect(multiplyCameraZoom(0, 2)).toBeCloseTo(1 / 3);
  });

  it('returns the original zoom after the reciprocal factor', () => {
    expect(multiplyCameraZoom(multiplyCameraZoom(0.4, 1.5), 1 / 1.5)).toBeCloseTo(0.4);
  });

  it.each([
    [100, 1],
    [0.01, 0],
    [0, 0],
  ])('clamps factor %d to zoom %d', (factor, expectedZoom) => {
    expect(multiplyCameraZoom(0.5, factor)).toBe(expectedZoom);
  });

  it('ignores a NaN factor', () => {
    expect(multiplyCameraZoom(0.5, NaN)).toBe(0.5);
  });
});

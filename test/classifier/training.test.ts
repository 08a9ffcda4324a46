import sharp from 'sharp';

import { extractCutout } from '@/scripts/classifier/training/cutout';
import { fitHeads, listExamples } from '@/scripts/classifier/training/fitHeads';
import { fitLogisticRegression } from '@/scripts/classifier/training/logisticRegression';
import { createRandom } from '@/scripts/classifier/training/random';

describe('fitLogisticRegression', () => {
  // The odds of a positive are 3 at a feature value of 6 and 1/3 at a value of 4.
  const examples = [
    ...[6, 6, 6, 4].map((value) => ({ features: [value], isPositive: true })),
    ...[4, 4, 4, 6].map((value) => ({ features: [value], isPositive: false })),
  ];
  const options = { priorWeights: [0], penalty: 0, positiveShare: 0.5 };

  it('finds the maximum-likelihood model without a penalty', () => {
    expect(fitLogisticRegression(examples, options)).toEqual({
      weights: [expect.closeTo(Math.log(3))],
      bias: expect.closeTo(-5 * Math.log(3)),
    });
  });

  it('shifts the bias by the log odds of positiveShare', () => {
    const { bias } = fitLogisticRegression(examples, { ...options, positiveShare: 0.75 });

    expect(bias).toBeCloseTo(-4 * Math.log(3));
  });

  it('stays at priorWeights under a large penalty', () => {
    const { weights } = fitLogisticRegression(examples, {
      ...options,
      priorWeights: [-2],
      penalty: 1000,
    });

    expect(weights).toEqual([expect.closeTo(-2)]);
  });
});

describe('listExamples', () => {
  it('rejects images that lack one class of the head', () => {
    expect(() => listExamples('engorged', [{ label: 'adult_tick', features: [1] }])).toThrow(
      'The engorged head needs an image whose label is engorged_tick',
    );
  });
});

describe('fitHeads', () => {
  const samples = ['not_tick', 'nymph', 'adult_tick', 'engorged_tick'].map((label, index) => ({
    label,
    features: [index],
  }));
  const heads = fitHeads(samples);
  const extendedHeads = fitHeads([
    ...samples,
    { label: 'adult_tick', features: [9], headName: 'engorged' },
  ]);

  it('uses a sample for the head given by its headName', () => {
    expect(extendedHeads.engorged).not.toEqual(heads.engorged);
  });

  it('fits the tick head without the samples of the engorged head', () => {
    expect(extendedHeads.tick).toEqual(heads.tick);
  });
});

describe('createRandom', () => {
  it('repeats its numbers for the same seed', () => {
    expect(createRandom('a').getNumber(0, 1)).toBe(createRandom('a').getNumber(0, 1));
  });
});

describe('extractCutout', () => {
  function renderPhoto(shapes) {
    const svg = `<svg width="200" height="200"><rect width="200" height="200" fill="white"/>${shapes}</svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
  }

  it('trims the photo to its largest subject', async () => {
    const photo = await renderPhoto(
      '<rect x="70" y="40" width="60" height="120"/><circle cx="20" cy="20" r="8"/>',
    );

    const { width, height } = await sharp(await extractCutout(photo)).metadata();

    expect(width / height).toBeCloseTo(0.5, 1);
  });

  it('returns null for a photo without a subject', async () => {
    expect(await extractCutout(await renderPhoto(''))).toBeNull();
  });
});

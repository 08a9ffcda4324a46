import { predictLabel } from '@/lib/domain/classifier/prediction';

// The first feature is the tick logit, and the second is the engorged score.
const PARAMETERS = {
  minNotTickConfidence: 0.95,
  minEngorgedScore: 2,
  tickHead: { weights: [1, 0], bias: 0, slope: 1, offset: 0 },
  engorgedHead: { weights: [0, 1], bias: 0 },
};

function createFeatures(tickProbability, engorgedScore = 0) {
  return [Math.log(tickProbability / (1 - tickProbability)), engorgedScore];
}

function mockViews(primaryFeatures, extraFeatures = primaryFeatures) {
  return jest
    .fn()
    .mockResolvedValueOnce(primaryFeatures)
    .mockResolvedValueOnce(primaryFeatures)
    .mockResolvedValueOnce(extraFeatures);
}

describe('a usable photo', () => {
  it.each([
    [0.61, 'adult_tick', 0.61],
    [0.59, 'uncertain', 0.59],
    [0.06, 'uncertain', 0.06],
    [0.04, 'not_tick', 0.96],
  ])('with a tick probability of %f gives %s at %f', async (probability, label, confidence) => {
    const prediction = await predictLabel(PARAMETERS, null, mockViews(createFeatures(probability)));

    expect(prediction).toEqual({ label, confidence: expect.closeTo(confidence), defect: null });
  });

  it.each([
    [1.9, 'adult_tick'],
    [2.1, 'engorged_tick'],
  ])('with an engorged score of %f gives %s at the tick probability', async (score, label) => {
    const prediction = await predictLabel(PARAMETERS, null, mockViews(createFeatures(0.9, score)));

    expect(prediction).toMatchObject({ label, confidence: expect.closeTo(0.9) });
  });
});

describe('a photo with a defect', () => {
  it('gives uncertain with the defect instead of not_tick', async () => {
    const prediction = await predictLabel(PARAMETERS, 'blurred', mockViews(createFeatures(0.001)));

    expect(prediction).toMatchObject({ label: 'uncertain', defect: 'blurred' });
  });

  it('can still be recognised as a tick', async () => {
    const prediction = await predictLabel(PARAMETERS, 'tooDark', mockViews(createFeatures(0.9)));

    expect(prediction).toMatchObject({ label: 'adult_tick', defect: null });
  });

  it('is never a tick when it is empty', async () => {
    const prediction = await predictLabel(PARAMETERS, 'empty', mockViews(createFeatures(0.9)));

    expect(prediction).toEqual({ label: 'uncertain', confidence: 0, defect: 'empty' });
  });
});

describe('the extra view', () => {
  it.each([
    [0.9, 2],
    [0.5, 3],
    [0.01, 2],
  ])('at a tick probability of %f brings the view count to %i', async (probability, viewCount) => {
    const getFeatures = mockViews(createFeatures(probability));

    await predictLabel(PARAMETERS, null, getFeatures);

    expect(getFeatures).toHaveBeenCalledTimes(viewCount);
  });

  it('can turn uncertain into a tick', async () => {
    const getFeatures = mockViews(createFeatures(0.5), createFeatures(0.9));

    expect((await predictLabel(PARAMETERS, null, getFeatures)).label).toBe('adult_tick');
  });

  it('cannot turn uncertain into not_tick', async () => {
    const getFeatures = mockViews(createFeatures(0.06), createFeatures(0.0001));

    expect((await predictLabel(PARAMETERS, null, getFeatures)).label).toBe('uncertain');
  });
});

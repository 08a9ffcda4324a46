import { screen } from '@testing-library/react-native';

import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import { analyseCrop, analyseGalleryImage, attachResultTo } from '@/test/support/analysisActions';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton, pressControl } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await addBite(device);
});

describe('the size question of an unfed tick', () => {
  beforeEach(() => analyseGalleryImage(device));

  it('has no preselected answer', () => {
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
  });

  it.each([
    [/^Nymph/, 'Tick nymph', /about 1–2 mm, nymphs are tiny/],
    [/^Adult/, 'Adult tick', /unfed adult measures/],
    [/^Engorged female/, 'Engorged tick', /longer attachment time/],
  ])(
    'answered with %s gives "%s" and its insight',
    async (name, expectedLabel, expectedInsight) => {
      await pressControl('radio', name);

      expect(screen.getByRole('heading', { name: expectedLabel })).toBeOnTheScreen();
      expect(screen.getByText(expectedInsight)).toBeOnTheScreen();
    },
  );

  it('can be cleared', async () => {
    await pressControl('radio', /^Nymph/);

    await pressButton('Clear the answer');

    expect(screen.getByRole('heading', { name: 'Tick (adult or nymph)' })).toBeOnTheScreen();
  });

  it('does not apply its answer to the result of another crop', async () => {
    jest
      .spyOn(device.dependencies.classifier, 'classifyImage')
      .mockImplementation(createFakeClassifier('not_tick').classifyImage);
    await pressControl('radio', /^Nymph/);

    await pressButton('Adjust the crop');
    await analyseCrop();

    expect(screen.getByRole('heading', { name: 'No tick recognised' })).toBeOnTheScreen();
  });

  it('stores no answer when none is given', async () => {
    await attachResultTo(/^Leg,/);

    expect(loadBites(device)[0].analyses).toMatchObject([
      { label: 'adult_tick', isSizeAnswered: false },
    ]);
  });

  it('shows no insight on the stage in Bite detail when no answer is given', async () => {
    await attachResultTo(/^Leg,/);

    await pressButton(/^Tick \(adult or nymph\)/);

    expect(screen.getByText(/^This looks like a tick/)).toBeOnTheScreen();
  });

  it('marks the size as the answer of the user in Bite detail', async () => {
    await pressControl('radio', /^Nymph/);

    await attachResultTo(/^Leg,/);

    expect(screen.getByRole('button', { name: /^Tick nymph/ })).toHaveTextContent(
      /Size: your answer/,
    );
  });
});

it.each(['engorged_tick', 'not_tick', 'uncertain'])('%s has no size question', async (label) => {
  device.dependencies.classifier = createFakeClassifier(label);

  await analyseGalleryImage(device);

  expect(screen.getByText('Not a diagnosis')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

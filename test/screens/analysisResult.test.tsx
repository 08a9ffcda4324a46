import { screen } from '@testing-library/react-native';

import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import { analyseGalleryImage, confirmDiscard } from '@/test/support/analysisActions';
import { navigateBack } from '@/test/support/renderApp';
import { createTestDevice, listCacheFiles } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a result', () => {
  it.each([
    ['adult_tick', /remove it now/],
    ['engorged_tick', /longer attachment time/],
    ['not_tick', /does not rule out a tick.*inverted camera/],
    ['uncertain', /may still be a tick/],
  ])(
    'shows the insight of %s with the disclaimer and First aid',
    async (label, expectedInsight) => {
      device.dependencies.classifier = createFakeClassifier(label);

      await analyseGalleryImage(device);

      expect(screen.getByText(expectedInsight)).toBeOnTheScreen();
      expect(screen.getByText('Not a diagnosis')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Open First aid/ })).toBeOnTheScreen();
    },
  );

  it.each([0.05, 0.48, 0.9])('of uncertain shows no percentage for %d', async (confidence) => {
    jest
      .spyOn(device.dependencies.classifier, 'classifyImage')
      .mockResolvedValue({ label: 'uncertain', confidence, defect: null, modelVersion: 'fake' });

    await analyseGalleryImage(device);

    expect(screen.getByText('Too low')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it.each([
    ['adult_tick', 1],
    ['not_tick', 0],
    ['uncertain', 0],
  ])('of %s has %d confidence bars', async (label, expectedCount) => {
    device.dependencies.classifier = createFakeClassifier(label);

    await analyseGalleryImage(device);

    expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
  });

  it.each(['adult_tick', 'not_tick', 'uncertain'])(
    'of %s links to "Tick or mole?"',
    async (label) => {
      device.dependencies.classifier = createFakeClassifier(label);
      await analyseGalleryImage(device);

      await pressButton(/^Tick or mole/);

      expect(screen).toHavePathname('/help/tick-or-mole');
    },
  );

  it('is kept when "Tick or mole?" leads to the removal', async () => {
    await analyseGalleryImage(device);
    await pressButton(/^Tick or mole/);

    await pressButton('It’s a tick: remove it');

    expect(screen.getByRole('button', { name: /^Open First aid/ })).toBeEnabled();
  });

  it.each([
    [/^Tweezers,/, '/guide/tweezers'],
    [/^Tick card,/, '/guide/card'],
    [/^Tick loop,/, '/guide/loop'],
    [/^No tool/, '/help/no-tool'],
  ])('opens First aid for the tool %s at %s', async (toolName, expectedPathname) => {
    await analyseGalleryImage(device);

    await pressButton(/^Open First aid/);
    await pressButton(toolName);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('can still be attached after a return from the guide', async () => {
    await analyseGalleryImage(device);
    await pressButton(/^Open First aid/);
    await pressButton(/^Tweezers,/);

    await navigateBack();

    expect(screen.getByRole('button', { name: 'Attach to a bite' })).toBeEnabled();
  });

  it('leaves no temporary file when it is discarded', async () => {
    await analyseGalleryImage(device);

    await pressButton('Discard');
    await confirmDiscard();

    expect(listCacheFiles(device)).toEqual([]);
  });
});

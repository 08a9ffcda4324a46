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
    ['nymph', /about 1–2 mm/],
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

  it.each([
    ['adult_tick', 1],
    ['uncertain', 1],
    ['not_tick', 0],
  ])('of %s has %d size drawings', async (label, expectedCount) => {
    device.dependencies.classifier = createFakeClassifier(label);

    await analyseGalleryImage(device);

    expect(screen.queryAllByRole('img', { name: /at about life size/ })).toHaveLength(
      expectedCount,
    );
  });

  it('describes the confidence of uncertain as too low, without a bar', async () => {
    device.dependencies.classifier = createFakeClassifier('uncertain');

    await analyseGalleryImage(device);

    expect(screen.getByText(/48%, which is not enough/)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar', { name: 'Confidence' })).toBeNull();
  });

  it('shows no percentage when uncertain has a high confidence', async () => {
    jest
      .spyOn(device.dependencies.classifier, 'classifyImage')
      .mockResolvedValue({ label: 'uncertain', confidence: 0.9, modelVersion: 'fake' });

    await analyseGalleryImage(device);

    expect(screen.getByText(/A tick is not ruled out/)).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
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

  it('is still open when the guide is closed', async () => {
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

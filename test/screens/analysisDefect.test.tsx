import { screen } from '@testing-library/react-native';

import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import {
  analyseCapture,
  analyseGalleryImage,
  attachResultTo,
} from '@/test/support/analysisActions';
import { navigateBack } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

it.each([
  ['blurred', 'The photo is blurred', /^Rest your hand/],
  ['tooDark', 'The photo is too dark', /^Turn on the torch/],
  ['tooBright', 'The photo is too bright', /^Turn off the torch/],
  ['empty', 'The photo is empty', /nothing covers the lens/],
])('names the defect %s and gives its tip', async (defect, expectedTitle, expectedTip) => {
  device.dependencies.classifier = createFakeClassifier('uncertain', defect);

  await analyseGalleryImage(device);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByText(expectedTip)).toBeOnTheScreen();
});

describe('the result of a blurred capture', () => {
  beforeEach(async () => {
    device.dependencies.classifier = createFakeClassifier('uncertain', 'blurred');
    await analyseCapture(device);
  });

  it('does not rule out a tick', () => {
    expect(screen.getByText(/uncertain.*may still be a tick/)).toBeOnTheScreen();
  });

  it('opens the camera for a retake', async () => {
    await pressButton('Retake');

    expect(screen).toHavePathname('/camera');
  });

  it('is kept when the retake is cancelled', async () => {
    await pressButton('Retake');

    await navigateBack();

    expect(screen.getByRole('heading', { name: 'The photo is blurred' })).toBeOnTheScreen();
  });

  it('is attached as uncertain', async () => {
    await attachResultTo(/^New bite/);

    expect(screen.getByRole('button', { name: 'Remove analysis: Uncertain' })).toBeOnTheScreen();
  });

  it('asks before it is discarded', async () => {
    await pressButton('Discard');

    expect(
      screen.getByRole('heading', { name: 'Discard the photo and its result?' }),
    ).toBeOnTheScreen();
  });
});

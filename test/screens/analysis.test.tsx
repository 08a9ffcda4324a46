import { screen } from '@testing-library/react-native';

import { readFakeImage } from '@/dev/node/fakeImages';
import { ModelLoadError } from '@/lib/domain/classifier/modelLoadError';
import {
  analyseCrop,
  analyseGalleryImage,
  openAnalyse,
  pickImageToAnalyse,
} from '@/test/support/analysisActions';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('choosing an image', () => {
  beforeEach(() => openAnalyse(device));

  it('accepts a photo from the camera', async () => {
    await pressButton('Take a photo');
    await pressButton('Take photo');
    await pressButton('Use photo');

    expect(screen.getByRole('button', { name: 'Analyse this area' })).toBeEnabled();
  });

  it('refuses an oversized image', async () => {
    await pickImageToAnalyse(device, { width: 16320, height: 12240 });

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 65 megapixels/);
  });

  it('reports an image that cannot be decoded', async () => {
    jest
      .spyOn(device.dependencies.imageProcessor, 'renderJpeg')
      .mockRejectedValue(new Error('EINVAL'));

    await pickImageToAnalyse(device);

    expect(screen.getByText('This photo could not be read')).toBeOnTheScreen();
  });
});

describe('analysing', () => {
  it('classifies the zoomed square', async () => {
    const classifyImage = jest.spyOn(device.dependencies.classifier, 'classifyImage');
    await openAnalyse(device);
    await pickImageToAnalyse(device, { width: 3000, height: 4000 });

    await pressButton('Zoom in');
    await pressButton('Zoom in');
    await analyseCrop();

    expect(readFakeImage(classifyImage.mock.lastCall[0])).toMatchObject({
      width: 1500,
      height: 1500,
    });
  });

  it('shows the progress of the classifier', async () => {
    await openAnalyse(device);
    await pickImageToAnalyse(device);

    await pressButton('Analyse this area');

    expect(screen.getByRole('progressbar', { name: 'Analysing…' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('can be repeated after a failed inference', async () => {
    jest
      .spyOn(device.dependencies.classifier, 'classifyImage')
      .mockRejectedValueOnce(new Error('ENOMEM'));
    await analyseGalleryImage(device);

    await pressButton('Try again');
    await analyseCrop();

    expect(screen.getByRole('heading', { name: 'Tick (adult or nymph)' })).toBeOnTheScreen();
  });
});

describe('when the model does not load', () => {
  beforeEach(async () => {
    jest
      .spyOn(device.dependencies.classifier, 'classifyImage')
      .mockRejectedValue(new ModelLoadError('ENOMEM'));
    await addBite(device);
    await analyseGalleryImage(device);
  });

  it('says that analysis is unavailable', () => {
    expect(screen.getByText('Analysis unavailable on this device')).toBeOnTheScreen();
  });

  it('still leads to First aid', async () => {
    await pressButton(/^Open First aid/);
    await pressButton(/^Tweezers,/);

    expect(screen).toHavePathname('/guide/tweezers');
  });

  it('still saves the photo', async () => {
    await pressButton('Save to a bite');
    await pressButton(/^Leg,/);

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import { readFakeImage } from '@/dev/node/fakeImages';
import { analyseCrop, pickImageToAnalyse } from '@/test/support/cameraActions';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import {
  countRows,
  createTestDevice,
  failNextStatement,
  listCacheFiles,
} from '@/test/support/testDevice';
import { pressButton, pressControl, pressSheetButton } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function openAnalyse() {
  return renderApp({ device, initialUrl: '/analyse' });
}

async function analyseGalleryImage() {
  const view = await openAnalyse();
  await pickImageToAnalyse(device);
  await analyseCrop();
  return view;
}

async function attachResultTo(buttonName) {
  await pressButton('Attach to a bite');
  await pressSheetButton(buttonName);
}

describe('choosing an image', () => {
  beforeEach(openAnalyse);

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
    await openAnalyse();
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
    await openAnalyse();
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
    await analyseGalleryImage();

    await pressButton('Try again');
    await analyseCrop();

    expect(screen.getByRole('heading', { name: 'Adult tick' })).toBeOnTheScreen();
  });
});

describe('when the model does not load', () => {
  beforeEach(async () => {
    jest.spyOn(device.dependencies.classifier, 'loadModel').mockRejectedValue(new Error('ENOMEM'));
    await addBite(device);
    await analyseGalleryImage();
  });

  it('says that analysis is unavailable', () => {
    expect(screen.getByText('Analysis unavailable on this device')).toBeOnTheScreen();
  });

  it('still saves the photo', async () => {
    await pressButton('Save to a bite');
    await pressSheetButton(/^Leg,/);

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });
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

      await analyseGalleryImage();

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

    await analyseGalleryImage();

    expect(screen.queryAllByRole('img', { name: /at about life size/ })).toHaveLength(
      expectedCount,
    );
  });

  it('describes the confidence of uncertain as too low, without a bar', async () => {
    device.dependencies.classifier = createFakeClassifier('uncertain');

    await analyseGalleryImage();

    expect(screen.getByText(/48%, which is not enough/)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar', { name: 'Confidence' })).toBeNull();
  });

  it('shows no percentage when uncertain has a high confidence', async () => {
    jest
      .spyOn(device.dependencies.classifier, 'classifyImage')
      .mockResolvedValue({ label: 'uncertain', confidence: 0.9, modelVersion: 'fake' });

    await analyseGalleryImage();

    expect(screen.getByText(/A tick is not ruled out/)).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('opens First aid after a confirmation', async () => {
    const view = await analyseGalleryImage();

    await pressButton(/^Open First aid/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await advanceTimers(2000);

    expect(view.getPathname()).toBe('/first-aid');
  });

  it('leaves no temporary file when it is discarded', async () => {
    await analyseGalleryImage();

    await pressButton('Discard');

    expect(listCacheFiles(device)).toEqual([]);
  });
});

describe('attaching to a stored bite', () => {
  beforeEach(async () => {
    await addBite(device);
    await analyseGalleryImage();
  });

  it('shows the analysis in Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    expect(screen.getByText('97% confidence')).toBeOnTheScreen();
  });

  it('can be repeated after a failed save', async () => {
    failNextStatement(device, 'insert into "analysis"');
    await attachResultTo(/^Leg,/);
    expect(screen.getByRole('alert')).toHaveTextContent(/The result is still here/);

    await attachResultTo(/^Leg,/);

    expect(countRows(device, 'analysis')).toBe(1);
  });

  it('can be undone in Bite detail', async () => {
    await attachResultTo(/^Leg,/);

    await pressButton('Remove analysis: Adult tick');
    await pressButton('Remove');

    expect(screen.queryByText('Photo analysis')).toBeNull();
  });
});

describe('attaching to a new bite', () => {
  beforeEach(async () => {
    await analyseGalleryImage();
    await attachResultTo('New bite');
  });

  it('stores the analysis with the bite', async () => {
    await pressControl('radio', 'Leg');
    await pressButton('Save');

    expect(loadBites(device)[0].analyses).toMatchObject([{ label: 'adult_tick' }]);
  });

  it('reports a failure to store the analysed image', async () => {
    jest
      .spyOn(device.dependencies.imageProcessor, 'renderJpeg')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressControl('radio', 'Leg');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  });

  it('leaves no temporary file when the form is discarded', async () => {
    await navigateBack();
    await pressSheetButton('Discard');

    expect(listCacheFiles(device)).toEqual([]);
  });
});

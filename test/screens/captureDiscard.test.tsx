import { screen } from '@testing-library/react-native';

import { readFakeImage } from '@/dev/node/fakeImages';
import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import {
  analyseCapture,
  analyseCrop,
  analyseGalleryImage,
  attachResultTo,
  captureImageToAnalyse,
  confirmDiscard,
  openAnalyse,
  pickImageToAnalyse,
} from '@/test/support/analysisActions';
import { addBite, createImageFile, loadBites } from '@/test/support/journalRecords';
import { navigateBack, renderApp } from '@/test/support/renderApp';
import { createTestDevice, failNextStatement, listCacheFiles } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

const PHOTO_QUESTION = 'Discard this photo?';
const RESULT_QUESTION = 'Discard the photo and its result?';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openReview() {
  await renderApp({ device, initialUrl: '/camera' });
  await pressButton('Take photo');
}

async function openFormReview() {
  await renderApp({ device, initialUrl: '/camera?purpose=form' });
  await pressButton('Take photo');
}

function openCropStep() {
  return captureImageToAnalyse(device);
}

async function openProgressStep() {
  await captureImageToAnalyse(device);
  await pressButton('Analyse this area');
}

function openFailureStep() {
  jest
    .spyOn(device.dependencies.classifier, 'classifyImage')
    .mockRejectedValue(new Error('ENOMEM'));
  return analyseCapture(device);
}

function openResultStep() {
  return analyseCapture(device);
}

describe.each([
  ['the review', openReview, PHOTO_QUESTION],
  ['the review for a form', openFormReview, PHOTO_QUESTION],
  ['the crop step', openCropStep, PHOTO_QUESTION],
  ['the progress step', openProgressStep, PHOTO_QUESTION],
  ['the failure step', openFailureStep, PHOTO_QUESTION],
  ['the result', openResultStep, RESULT_QUESTION],
])('closing %s of a capture', (_, openStep, expectedQuestion) => {
  beforeEach(async () => {
    await openStep();
    await navigateBack();
  });

  it('asks first', () => {
    expect(screen.getByRole('heading', { name: expectedQuestion })).toBeOnTheScreen();
  });

  it('leaves no temporary file once it is confirmed', async () => {
    await confirmDiscard();

    expect(listCacheFiles(device)).toEqual([]);
  });
});

describe('a capture', () => {
  it.each([
    ['Discard', 'the review', openReview, PHOTO_QUESTION],
    ['Retake', 'the review for a form', openFormReview, PHOTO_QUESTION],
    ['New photo', 'the crop step', openCropStep, PHOTO_QUESTION],
    ['Discard', 'the failure step', openFailureStep, PHOTO_QUESTION],
    ['Discard', 'the result', openResultStep, RESULT_QUESTION],
  ])('raises the question on "%s" in %s', async (buttonName, _, openStep, expectedQuestion) => {
    await openStep();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedQuestion })).toBeOnTheScreen();
  });

  it('can be saved after the question is cancelled', async () => {
    await addBite(device);
    await openReview();
    await navigateBack();

    await pressButton('Keep the photo');
    await pressButton('Save to a bite');
    await pressButton(/^Leg,/);

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });

  it('is guarded again after its form is closed', async () => {
    await openResultStep();
    await attachResultTo('New bite');
    await navigateBack();

    await navigateBack();

    expect(screen.getByRole('heading', { name: RESULT_QUESTION })).toBeOnTheScreen();
  });

  it('returns to its review when a link in a screen above would close it', async () => {
    await openReview();
    await pressButton('Save to a bite');
    failNextStatement(device, 'select');
    await pressButton('New bite');

    await pressButton('Open First aid');

    expect(screen).toHavePathname('/camera');
    expect(screen.getByRole('button', { name: 'Save to a bite' })).toBeEnabled();
  });
});

describe('a gallery photo', () => {
  it('closes from the crop step without a question', async () => {
    await openAnalyse(device);
    await pickImageToAnalyse(device);

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  it('asks before its result is closed', async () => {
    await analyseGalleryImage(device);

    await navigateBack();

    expect(screen.getByRole('heading', { name: 'Discard this result?' })).toBeOnTheScreen();
  });
});

describe('the camera that the result of a capture opens', () => {
  beforeEach(async () => {
    device.dependencies.classifier = createFakeClassifier('not_tick');
    await analyseCapture(device);
    await pressButton(/^Check again with the camera/);
  });

  it('returns to the result when it is closed', async () => {
    await navigateBack();

    expect(screen.getByRole('heading', { name: 'No tick recognised' })).toBeOnTheScreen();
  });

  it('asks before a new photo replaces the capture', async () => {
    await pressButton('Take photo');
    await pressButton('Use photo');

    expect(screen.getByRole('heading', { name: 'Replace the earlier photo?' })).toBeOnTheScreen();
  });

  it('passes the new photo to the classifier once that is confirmed', async () => {
    const classifyImage = jest.spyOn(device.dependencies.classifier, 'classifyImage');
    device.capturePhoto.mockResolvedValue(createImageFile(device, { content: 'second capture' }));
    await pressButton('Take photo');
    await pressButton('Use photo');

    await pressButton('Replace');
    await analyseCrop();

    expect(readFakeImage(classifyImage.mock.lastCall[0]).content).toBe('second capture');
  });
});

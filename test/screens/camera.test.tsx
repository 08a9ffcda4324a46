import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { confirmDiscard } from '@/test/support/analysisActions';
import { chooseBodySite } from '@/test/support/formActions';
import {
  addBite,
  createDraftPhotos,
  loadBites,
  selectGalleryImage,
} from '@/test/support/journalRecords';
import { navigateBack, navigateTo, renderApp } from '@/test/support/renderApp';
import { createTestDevice, failNextStatement } from '@/test/support/testDevice';
import { doubleTapButton, pressButton, pressControl } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function openCamera() {
  return renderApp({ device, initialUrl: '/camera' });
}

function queryPreview() {
  return screen.queryByTestId('camera-preview', { includeHiddenElements: true });
}

async function captureAndSaveTo(buttonName) {
  await pressButton('Take photo');
  await pressButton('Save to a bite');
  await pressButton(buttonName);
}

describe('starting camera', () => {
  it('disables the shutter until the preview reports onReady', async () => {
    await renderApp({ device, initialUrl: '/camera', components: { CameraPreview: () => null } });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

describe('live camera', () => {
  beforeEach(openCamera);

  it('zooms with the buttons', async () => {
    await pressButton('Zoom in');
    await pressButton('Zoom in');
    await pressButton('Zoom out');

    expect(queryPreview().props.zoom).toBeCloseTo(1 / 6);
  });

  it('turns the torch on', async () => {
    await pressControl('switch', 'Torch');

    expect(queryPreview()).toHaveProp('isTorchOn', true);
  });

  it('unmounts the preview when the screen loses focus', async () => {
    await navigateTo('/help/doctor');

    expect(queryPreview()).toBeNull();
  });

  it('regains focus with the torch off', async () => {
    await pressControl('switch', 'Torch');

    await navigateTo('/help/doctor');
    await navigateBack();

    expect(queryPreview()).toHaveProp('isTorchOn', false);
  });

  it('restarts a camera that reported an error', async () => {
    fireEvent(queryPreview(), 'error');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('offers the gallery after the camera reported an error', async () => {
    fireEvent(queryPreview(), 'error');
    selectGalleryImage(device);

    await pressButton('Choose from gallery');

    expect(screen.getByRole('button', { name: 'Save to a bite' })).toBeEnabled();
  });

  it('zooms with a pinch', () => {
    act(() => fireGestureHandler(getByGestureTestId('camera-pinch'), [{ scale: 1 }, { scale: 2 }]));

    expect(queryPreview().props.zoom).toBeCloseTo(1 / 3);
  });

  it('captures once on a double tap', async () => {
    await doubleTapButton('Take photo');

    expect(device.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('reports a failed capture', async () => {
    device.capturePhoto.mockRejectedValueOnce(new Error('ERR_CAMERA_IMAGE_CAPTURE'));

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be taken/);
  });
});

describe('a capture', () => {
  it('opens in the crop step of Analyse', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Analyse');

    expect(screen.getByRole('button', { name: 'Analyse this area' })).toBeEnabled();
  });

  it('is stored with a new bite when there is none', async () => {
    await openCamera();

    await captureAndSaveTo('New bite');
    await chooseBodySite('Leg');
    await pressButton('Save');

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });

  it('is stored with a new check-in when the bite is full', async () => {
    await addBite(device, { photos: createDraftPhotos(device, 6) });
    await openCamera();

    await captureAndSaveTo(/^Leg,/);
    await pressButton('Add to a new check-in');
    await pressButton('No symptoms today');

    expect(loadBites(device)[0].checkIns[0].photos).toHaveLength(1);
  });
});

describe('a capture whose save fails', () => {
  beforeEach(async () => {
    await addBite(device);
    await openCamera();
    failNextStatement(device, 'insert into "photo"');
    await captureAndSaveTo(/^Leg,/);
  });

  it('stays open with an error message', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/The photo is still here/);
  });

  it('can be saved again', async () => {
    await pressButton('Save to a bite');
    await pressButton(/^Leg,/);

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });
});

describe('a capture whose form fails to load', () => {
  beforeEach(async () => {
    await openCamera();
    await pressButton('Take photo');
    await pressButton('Save to a bite');
    failNextStatement(device, 'select');
    await pressButton('New bite');
  });

  it('leads to the read error', () => {
    expect(screen.getByText('Your journal could not be opened')).toBeOnTheScreen();
  });

  it('does not reach a later form', async () => {
    await navigateBack();
    await navigateTo('/bite/new');

    expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  });
});

describe('the camera of a form', () => {
  beforeEach(async () => {
    await renderApp({ device, initialUrl: '/bite/new' });
    await pressButton('Camera');
    await pressButton('Take photo');
  });

  it('adds one photo on a double tap of "Use photo"', async () => {
    await doubleTapButton('Use photo');
    await chooseBodySite('Leg');
    await pressButton('Save');

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });

  it('returns to the preview on "Retake"', async () => {
    await pressButton('Retake');
    await confirmDiscard();

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('adds no photo when it is closed', async () => {
    await navigateBack();
    await confirmDiscard();

    expect(screen).toHavePathname('/bite/new');
    expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  });
});

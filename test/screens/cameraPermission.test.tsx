import { screen } from '@testing-library/react-native';

import { addBite, loadBites, selectGalleryImage } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('camera permission', () => {
  it('is explained before the system prompt', async () => {
    device.dependencies.cameraPermission.status = 'requestable';

    await renderApp({ device, initialUrl: '/camera' });

    expect(screen.getByText('See small ticks more clearly')).toBeOnTheScreen();
    expect(device.dependencies.cameraPermission.promptCount).toBe(0);
  });

  it('starts the preview once granted', async () => {
    device.dependencies.cameraPermission.status = 'requestable';
    await renderApp({ device, initialUrl: '/camera' });

    await pressButton('Continue');

    expect(screen.getByTestId('camera-preview', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('asks to save the form first when denied', async () => {
    device.dependencies.cameraPermission.status = 'denied';

    await renderApp({ device, initialUrl: '/camera?purpose=form' });

    expect(screen.getByText(/save your entry first/)).toBeOnTheScreen();
  });

  it('skips the system settings when a repeated prompt grants access', async () => {
    device.dependencies.cameraPermission.status = 'denied';
    device.dependencies.cameraPermission.requestAccess = async () => 'granted';
    device.dependencies.openSystemSettings = jest.fn();
    await renderApp({ device, initialUrl: '/camera' });

    await pressButton('Open system settings');

    expect(device.dependencies.openSystemSettings).not.toHaveBeenCalled();
  });

  it('leads to the system settings when denied', async () => {
    device.dependencies.cameraPermission.status = 'denied';
    device.dependencies.openSystemSettings = jest.fn();
    await renderApp({ device, initialUrl: '/camera' });

    await pressButton('Open system settings');

    expect(device.dependencies.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a gallery photo, when the permission is denied', () => {
  beforeEach(() => {
    device.dependencies.cameraPermission.status = 'denied';
  });

  it('can be saved to a bite', async () => {
    await addBite(device);
    await renderApp({ device, initialUrl: '/camera' });
    selectGalleryImage(device);

    await pressButton('Choose from gallery');
    await pressButton('Save to a bite');
    await pressButton(/^Leg,/);

    expect(loadBites(device)[0].photos).toHaveLength(1);
  });

  it('returns to the form that opened the camera', async () => {
    await renderApp({ device, initialUrl: '/bite/new' });
    selectGalleryImage(device);
    await pressButton('Camera');

    await pressButton('Choose from gallery');
    await pressButton('Use photo');

    expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
  });
});

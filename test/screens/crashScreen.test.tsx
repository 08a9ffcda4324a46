import { screen } from '@testing-library/react-native';

import { addBite } from '@/test/support/journalRecords';
import { navigateTo, renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

function ThrowingCameraPreview() {
  throw new Error('ExpoCamera is not registered');
}

async function renderWithThrowingCamera(initialUrl) {
  const device = await createTestDevice();
  await addBite(device, { bodySite: 'arm' });
  await renderApp({ device, initialUrl, components: { CameraPreview: ThrowingCameraPreview } });
}

beforeAll(() => {
  // React logs each error that an error boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

describe('when a screen throws while rendering', () => {
  beforeEach(async () => {
    await renderWithThrowingCamera('/tools');
    await navigateTo('/camera');
  });

  it('shows the crash screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('shows no exception text', () => {
    expect(screen.queryByText(/ExpoCamera/)).toBeNull();
  });

  it('returns to the Journal with its bites after "Try again"', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Arm/ })).toBeOnTheScreen();
  });

  it('can open First aid after "Try again"', async () => {
    await pressButton('Try again');

    await navigateTo('/first-aid');

    expect(screen.getByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
  });
});

describe('when the screen of a deep link throws while rendering', () => {
  it('does not open the link again after "Try again"', async () => {
    await renderWithThrowingCamera('/camera');

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  });
});

describe('when the Journal throws on every render', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    device.dependencies.getCurrentTime = () => {
      throw new Error('getCurrentTime failed');
    };
    await renderApp({ device });
  });

  it('shows the crash screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('still opens the First aid tab', async () => {
    await navigateTo('/first-aid');

    expect(screen.getByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
  });
});

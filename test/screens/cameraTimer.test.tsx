import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle, notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { confirmDiscard } from '@/test/support/analysisActions';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import { pressButton, pressControl } from '@/test/support/userActions';

const TIMER_SWITCH = 'Self-timer, 5 seconds';

let device;

/** Each second of the countdown starts with a render, so the time advances in steps. */
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    await advanceTimers(1000);
  }
}

function moveToBackground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}

async function restartCamera() {
  fireEvent(screen.getByTestId('camera-preview'), 'error');
  await pressButton('Try again');
}

beforeEach(async () => {
  jest.clearAllMocks();
  ({ device } = await renderApp({ initialUrl: '/camera' }));
  await pressControl('switch', TIMER_SWITCH);
  await pressButton('Take photo in 5 seconds');
});

describe('the self-timer', () => {
  it('shows the remaining seconds', async () => {
    await advanceSeconds(2);

    expect(screen.getByRole('timer')).toHaveTextContent('3');
  });

  it.each([
    [4, 0],
    [5, 1],
  ])('has after %d seconds taken %d photos', async (secondCount, expectedCount) => {
    await advanceSeconds(secondCount);

    expect(device.capturePhoto).toHaveBeenCalledTimes(expectedCount);
  });

  it('vibrates once for each second', async () => {
    await advanceSeconds(6);

    expect(
      impactAsync.mock.calls.filter(([style]) => style === ImpactFeedbackStyle.Heavy),
    ).toHaveLength(5);
  });

  it('plays the success haptic after the capture', async () => {
    await advanceSeconds(6);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('plays no success haptic after a failed capture', async () => {
    device.capturePhoto.mockRejectedValue(new Error('ERR_CAMERA_IMAGE_CAPTURE'));

    await advanceSeconds(6);

    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['the shutter is pressed again', () => pressButton('Stop the self-timer')],
    ['it is switched off', () => pressControl('switch', TIMER_SWITCH)],
    ['the camera is closed', navigateBack],
    ['the camera restarts after an error', restartCamera],
    ['the app moves to the background', moveToBackground],
  ])('takes no photo when %s', async (_, interruptTimer) => {
    await interruptTimer();
    await advanceSeconds(6);

    expect(device.capturePhoto).not.toHaveBeenCalled();
  });

  it('stays on for a retake', async () => {
    await advanceSeconds(6);

    await pressButton('Discard');
    await confirmDiscard();

    expect(screen.getByRole('switch', { name: TIMER_SWITCH })).toBeChecked();
  });
});

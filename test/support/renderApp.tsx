import { act } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/AppProviders';

import { createFakeCameraPreview, FakeDateTimePicker } from './fakeComponents';
import { createTestDevice } from './testDevice';

/** React renders when an act scope ends, and a render can start the next query or navigation. */
const RENDER_PASS_COUNT = 4;

/** Runs pending promises and the timers of the next `durationMs`. */
export async function advanceTimers(durationMs = 100) {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / RENDER_PASS_COUNT));
  }
}

/** Renders the real routes on `device`, or on a new one, and waits until the launch has settled. */
export async function renderApp({
  initialUrl = '/',
  language = 'en',
  device: givenDevice,
  components,
} = {}) {
  const device = givenDevice ?? (await createTestDevice());
  const dependencies = {
    ...device.dependencies,
    CameraPreview: createFakeCameraPreview(device),
    DateTimePicker: FakeDateTimePicker,
    ...components,
  };
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language }]);
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await advanceTimers();
  return Object.assign(view, { device });
}

/** Native tabs have no pressable label under Jest, so tests change tabs through the router. */
export async function navigateTo(url) {
  act(() => router.navigate(url));
  await advanceTimers();
}

export async function navigateBack() {
  act(() => router.back());
  await advanceTimers();
}

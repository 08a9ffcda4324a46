import { act } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/AppProviders';

/** Runs pending promises and the timers of the next `durationMs`. */
export async function advanceTimers(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes and waits until the launch has settled. */
export async function renderApp({ initialUrl = '/', language = 'en' } = {}) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language }]);
  const view = renderRouter('./app', { initialUrl, wrapper: AppProviders });
  await advanceTimers();
  return view;
}

/** Native tabs have no pressable label under Jest, so tests change tabs through the router. */
export async function navigateTo(url) {
  act(() => router.navigate(url));
  await advanceTimers();
}

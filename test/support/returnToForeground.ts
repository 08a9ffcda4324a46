import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTimers } from './renderApp';

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

export async function returnToForeground() {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  await advanceTimers();
}

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import '@/index';
import { AndroidDateTimePicker } from '@/lib/adapters/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/lib/adapters/IosDateTimePicker';

// Any use of storage throws, at import time too.
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/AppRoot', () => ({ AppRoot: 'AppRoot' }));
jest.mock('@/components/form/withPickerSheet', () => ({
  withPickerSheet: (sheetContent) => ({ sheetContent }),
}));

const EXPECTED_PICKER = Platform.select({
  ios: { sheetContent: IosDateTimePicker },
  android: AndroidDateTimePicker,
});

describe('index.tsx', () => {
  it('registers the root component while storage is unavailable', () => {
    expect(registerRootComponent).toHaveBeenCalledTimes(1);
  });

  it('passes the date and time picker of the platform', () => {
    const [renderRoot] = registerRootComponent.mock.lastCall;

    expect(renderRoot().props.dependencies.DateTimePicker).toEqual(EXPECTED_PICKER);
  });
});

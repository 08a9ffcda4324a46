import { Platform } from 'react-native';

import { AndroidDateTimePicker } from '@/lib/adapters/AndroidDateTimePicker';
import { createDeviceDependencies } from '@/lib/adapters/createDeviceDependencies';
import { IosDateTimePicker } from '@/lib/adapters/IosDateTimePicker';

// Any use of storage throws, at import time too.
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const EXPECTED_PICKER = Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker });

describe('createDeviceDependencies', () => {
  it('succeeds while storage is unavailable', () => {
    expect(createDeviceDependencies).not.toThrow();
  });

  it('selects the date and time picker of the platform', () => {
    expect(createDeviceDependencies().DateTimePicker).toBe(EXPECTED_PICKER);
  });
});

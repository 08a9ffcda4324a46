import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playLightHaptic } from '@/lib/haptics';

describe('playLightHaptic', () => {
  it('uses the touch feedback API of the platform', () => {
    const expectedFunction = Platform.select({
      ios: impactAsync,
      android: performAndroidHapticsAsync,
    });

    playLightHaptic();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

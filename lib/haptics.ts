import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  // On Android, impactAsync runs the vibrator for 50 ms and ignores the touch feedback setting.
  if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  } else {
    void impactAsync(ImpactFeedbackStyle.Light);
  }
}

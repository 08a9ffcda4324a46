import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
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

/** Uses the vibrator on Android, so that it is felt even when touch feedback is off. */
export function playCountdownHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Heavy);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, `selectionAsync` would run the vibration motor for 50 ms instead of the system's touch feedback. */
export function playHaptic(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}

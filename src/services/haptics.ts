import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // Rejects on a device without a vibration motor, where there is nothing to report.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

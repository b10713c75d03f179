import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(feedback: keyof typeof FEEDBACK_PLAYERS): void {
  // A phone without a vibration motor rejects; the action itself is unaffected.
  FEEDBACK_PLAYERS[feedback]().catch(() => {});
}

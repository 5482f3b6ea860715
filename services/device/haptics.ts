import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '@/services/ports';

const FEEDBACK_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  place: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playFeedback(kind) {
    // Many tablets have no vibrator, and feedback is optional.
    FEEDBACK_PLAYERS[kind]().catch(() => {});
  },
};

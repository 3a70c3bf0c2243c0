import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from './Haptics';

const FEEDBACK_ACTIONS: Record<HapticFeedback, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const expoHaptics: Haptics = {
  // A device without a vibration motor must not fail the action that the feedback accompanies.
  play: (feedback) => void FEEDBACK_ACTIONS[feedback]().catch(() => undefined),
};

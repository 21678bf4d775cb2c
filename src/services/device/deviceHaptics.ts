import * as Haptics from 'expo-haptics';
import type { HapticEffect, HapticsService } from '../types';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: HapticsService = {
  // A device without a vibrator rejects, and the action goes ahead without the feedback.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};

import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticEffect, Haptics } from '../../ports/system/haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export function createExpoHaptics(): Haptics {
  return {
    // A device without a vibration motor rejects, which must not fail the action.
    playEffect: (effect) => void EFFECT_PLAYERS[effect]().catch(() => undefined),
  };
}

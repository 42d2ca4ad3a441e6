import type HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../../services/Haptics';

const FEEDBACK_TYPES = {
  adjustment: 'impactLight',
  commit: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function createHaptics(hapticFeedback: Pick<typeof HapticFeedback, 'trigger'>): Haptics {
  return { trigger: kind => hapticFeedback.trigger(FEEDBACK_TYPES[kind]) };
}

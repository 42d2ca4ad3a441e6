import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, withOpacity } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ActionDescription } from './StatusView';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

const TONES = {
  success: { Icon: CircleCheck, color: colors.action, fill: colors.actionTint },
  error: { Icon: CircleAlert, color: colors.error, fill: colors.errorTint },
  info: { Icon: Info, color: colors.info, fill: colors.raised },
} as const;

export interface ToastMessage {
  tone: keyof typeof TONES;
  message: string;
  action?: ActionDescription;
}

export interface ToastProps {
  toast: ToastMessage;
  onDismiss: () => void;
}

export function Toast({ toast, onDismiss }: ToastProps): ReactElement {
  const { Icon, color, fill } = TONES[toast.tone];
  const { message, action } = toast;
  // Below the header, whose buttons stay usable.
  const top = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.value,
    transform: [{ translateY: (entryProgress.value - 1) * spacing.lg }],
  }));

  useEffect(() => {
    entryProgress.value = 0;
    entryProgress.value = withTiming(1, { duration: 300 });
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss, entryProgress]);

  return (
    <Animated.View style={[styles.frame, { top }, entryStyle]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: fill, borderColor: withOpacity(color, 0.4) }]}
      >
        <Icon size={20} color={color} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="inline"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
});

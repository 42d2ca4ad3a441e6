import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.action, content: colors.actionLabel },
  secondary: { fill: colors.control, content: colors.title },
  destructive: { fill: colors.errorFill, content: colors.title },
  pro: { fill: colors.pro, content: colors.actionLabel },
  quiet: { fill: colors.transparent, content: colors.body },
  link: { fill: colors.transparent, content: colors.action },
  proLink: { fill: colors.transparent, content: colors.pro },
} as const;

/** Buttons sit in fixed headers and footers, where a larger label crowds out the content. */
const MAX_FONT_SCALE = 1.6;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `pill` sits in cards and headers; `inline` is a text action beside a section title. */
  size?: 'block' | 'pill' | 'inline';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'block',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const isFilled = VARIANTS[variant].fill !== colors.transparent;
  const { fill, content } = VARIANTS[isDisabled && isFilled ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: fill },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={content} /> : Icon && <Icon size={19} color={content} />}
      <AppText
        variant={size === 'block' ? 'heading' : 'label'}
        color={content}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  block: { minHeight: sizes.button, paddingHorizontal: spacing.xl, borderRadius: radii.control },
  pill: { paddingHorizontal: spacing.xl, borderRadius: radii.pill },
  inline: { gap: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a check box. Without it the chip is a button. */
  isSelected?: boolean;
  color?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

/** The pill is 36 points tall inside a 44-point target, so rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  color = colors.action,
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const iconColor = isSelected ? colors.actionLabel : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? color : withOpacity(color) }]}>
        {Icon && <Icon size={16} color={iconColor} />}
        <AppText variant="captionStrong" color={isSelected ? colors.actionLabel : colors.title}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={15} color={iconColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
  },
});

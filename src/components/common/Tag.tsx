import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from './AppText';

export interface TagProps {
  label: string;
  color?: string;
  icon?: LucideIcon;
  /** `solid` is for counts; `floating` is legible over a photo or a map. */
  appearance?: 'tinted' | 'solid' | 'floating';
}

/** A status pill. It is not a control. */
export function Tag({
  label,
  color = colors.body,
  icon: Icon,
  appearance = 'tinted',
}: TagProps): ReactElement {
  const fills = { tinted: withOpacity(color), solid: color, floating: colors.floatingControl };
  const contentColor = appearance === 'solid' ? colors.actionLabel : color;
  return (
    <View style={[styles.tag, { backgroundColor: fills[appearance] }]}>
      {Icon && <Icon size={14} color={contentColor} />}
      <AppText variant="micro" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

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
  /** `floating` is legible over a photo or a map. */
  appearance?: 'tinted' | 'floating';
}

/** A status pill. It is not a control. */
export function Tag({
  label,
  color = colors.body,
  icon: Icon,
  appearance = 'tinted',
}: TagProps): ReactElement {
  const fills = { tinted: withOpacity(color), floating: colors.floatingControl };
  return (
    <View style={[styles.tag, { backgroundColor: fills[appearance] }]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText variant="micro" maxFontSizeMultiplier={1.5} color={color} style={styles.label}>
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

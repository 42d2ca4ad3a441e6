import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** With larger text, the value moves below the label. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  iconColor,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const valueText = value !== undefined && (
    <AppText
      variant={onPress ? 'body' : 'label'}
      color={onPress ? colors.muted : colors.title}
      style={!isStacked && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} size={34} />}
      <View style={styles.text}>
        <AppText color={value && !onPress ? colors.body : colors.title}>{label}</AppText>
        {isStacked && valueText}
        {description !== undefined && (
          <AppText variant="caption" color={colors.muted}>
            {description}
          </AppText>
        )}
      </View>
      {!isStacked && valueText}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.muted} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '60%', textAlign: 'right' },
});

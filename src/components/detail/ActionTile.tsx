import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/format/quantities';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Touchable } from '../common/Touchable';

export interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  badgeCount?: number;
  accessibilityHint?: string;
}

export function ActionTile({
  icon: Icon,
  label,
  onPress,
  isDisabled = false,
  badgeCount = 0,
  accessibilityHint,
}: ActionTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[cardStyles.card, styles.tile, isDisabled && styles.disabled]}
    >
      <View style={styles.iconRow}>
        <Icon size={20} color={colors.action} />
        {badgeCount > 0 && (
          <AppText
            variant="micro"
            color={colors.actionLabel}
            maxFontSizeMultiplier={1.3}
            isCentered
            style={styles.badge}
          >
            {formatInteger(badgeCount)}
          </AppText>
        )}
      </View>
      <AppText variant="micro" maxFontSizeMultiplier={1.6} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  disabled: { opacity: DISABLED_OPACITY },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badge: {
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.warning,
    overflow: 'hidden',
  },
});

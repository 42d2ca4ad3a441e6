import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

export const TILE_PICTURE_HEIGHT = 48;

export interface OptionTileProps {
  label: string;
  /** False leaves the label to screen readers. */
  isLabelShown?: boolean;
  isSelected: boolean;
  onSelect: () => void;
  /** The picture, centred in the tile. */
  children: ReactNode;
}

/** One choice in an `OptionRow`. */
export function OptionTile({
  label,
  isLabelShown = true,
  isSelected,
  onSelect,
  children,
}: OptionTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.picture}>{children}</View>
      </View>
      {isLabelShown && (
        <AppText
          variant="micro"
          color={isSelected ? colors.title : colors.muted}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function OptionRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs, marginHorizontal: -spacing.xs },
  tile: { flex: 1, gap: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  selectedRing: { borderColor: colors.action },
  picture: {
    height: TILE_PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});

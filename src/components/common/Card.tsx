import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

/** A card surface with no padding of its own. Pressable cards use `cardStyles.card`. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[cardStyles.card, style]} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  /** A card as one row of a list. It has no padding. */
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
});

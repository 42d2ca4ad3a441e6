import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Quantity } from '../../domain/format/quantities';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';

export interface QuantityTextProps {
  quantity: Quantity;
  /** A smaller figure, for a narrow column. */
  isCompact?: boolean;
}

/** A large figure with a small unit. */
export function QuantityText({
  quantity: { value, unit },
  isCompact = false,
}: QuantityTextProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant={isCompact ? 'title' : 'figure'}>{value}</AppText>
      {unit !== '' && (
        <AppText variant="captionStrong" color={colors.body}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});

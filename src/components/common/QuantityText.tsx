import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Quantity } from '../../domain/format/quantities';
import { colors } from '../../theme/colors';
import { typography } from '../../theme/typography';
import { AppText } from './AppText';

export interface QuantityTextProps {
  quantity: Quantity;
}

/** A large figure with a small unit. */
export function QuantityText({ quantity: { value, unit } }: QuantityTextProps): ReactElement {
  return (
    <AppText variant="figure">
      {value}
      {unit !== '' && (
        <AppText
          variant="captionStrong"
          color={colors.body}
          style={styles.unit}
        >{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android applies a nested text's line height to the whole line.
  unit: { lineHeight: typography.figure.lineHeight },
});

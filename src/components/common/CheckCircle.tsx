import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

export interface CheckCircleProps {
  isChecked: boolean;
  color?: string;
}

/** The mark of a check box or radio button. The surrounding row is the control. */
export function CheckCircle({ isChecked, color = colors.action }: CheckCircleProps): ReactElement {
  return (
    <View style={[styles.circle, isChecked && { backgroundColor: color, borderColor: color }]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.actionLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
});

import EyeOff from 'lucide-react-native/icons/eye-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';

const BENEFITS = [
  { Icon: InfinityIcon, text: 'Unlimited photo, video and GPX exports' },
  { Icon: EyeOff, text: 'Hide the Pacepin name on overlays' },
];

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ Icon, text }) => (
        <View key={text} style={styles.benefit}>
          <Icon size={20} color={colors.pro} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm + spacing.xxs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

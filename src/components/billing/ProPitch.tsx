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

export interface ProPitchProps {
  isPro: boolean;
}

/** The Paywall's title and what Pro includes. */
export function ProPitch({ isPro }: ProPitchProps): ReactElement {
  return (
    <View style={styles.pitch}>
      <View style={styles.heading}>
        <AppText variant="eyebrow" color={colors.pro}>
          Pacepin Pro
        </AppText>
        <AppText role="heading" variant="display">
          {isPro ? 'You have Pro' : 'Every workout,\nready to share'}
        </AppText>
      </View>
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
  pitch: { gap: spacing.sm + spacing.xxs },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

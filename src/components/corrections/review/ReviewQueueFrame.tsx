import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatInteger } from '../../../domain/format/quantities';
import {
  selectHasAppliedProposal,
  selectIsWriting,
} from '../../../store/corrections/correctionsSlice';
import { useAppSelector } from '../../../store/hooks';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ProgressBar } from '../../common/ProgressBar';

export interface ReviewQueueFrameProps {
  index: number;
  workoutCount: number;
  onAdvance: () => void;
  children: ReactNode;
}

/** Adds the queue's bar below a review in any state, so that no workout is a dead end. */
export function ReviewQueueFrame({
  index,
  workoutCount,
  onAdvance,
  children,
}: ReviewQueueFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const hasApplied = useAppSelector(selectHasAppliedProposal);
  const isWriting = useAppSelector(selectIsWriting);
  const padding = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };
  const nextLabel = index === workoutCount - 1 ? 'Finish' : 'Next';
  return (
    <View style={styles.frame}>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      <View style={[styles.bar, padding]}>
        <AppText variant="label">
          {formatInteger(index + 1)} of {formatInteger(workoutCount)}
        </AppText>
        <View style={styles.frame}>
          <ProgressBar fraction={(index + 1) / workoutCount} accessibilityLabel="Review" />
        </View>
        <Button
          label={hasApplied ? nextLabel : 'Skip'}
          variant={hasApplied ? 'primary' : 'secondary'}
          size="pill"
          isDisabled={isWriting}
          onPress={onAdvance}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
});

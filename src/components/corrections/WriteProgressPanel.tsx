import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/format/quantities';
import { writeCancelRequested, type WriteProgress } from '../../store/corrections/correctionsSlice';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

export interface WriteProgressPanelProps {
  progress: WriteProgress;
}

export function WriteProgressPanel({ progress }: WriteProgressPanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const { kind, doneCount, totalCount, isCancelRequested } = progress;
  const title = kind === 'apply' ? 'Saving locations' : 'Undoing';
  return (
    <View style={styles.panel}>
      <View style={styles.status}>
        <View style={styles.labels}>
          <AppText variant="label">{isCancelRequested ? 'Stopping' : title}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {formatInteger(doneCount)} of {formatInteger(totalCount)}
          </AppText>
        </View>
        <ProgressBar fraction={doneCount / Math.max(totalCount, 1)} accessibilityLabel={title} />
      </View>
      <Button
        label="Stop"
        variant="secondary"
        size="pill"
        isDisabled={isCancelRequested}
        onPress={() => dispatch(writeCancelRequested())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1, gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

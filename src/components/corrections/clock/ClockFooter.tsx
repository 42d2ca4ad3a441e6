import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../../services/ServiceError';
import { spacing } from '../../../theme/layout';
import { Button } from '../../common/Button';
import { describeError } from '../../common/errorMessages';
import { ScreenFooter } from '../../common/Screen';
import { useToast } from '../../common/ToastProvider';
import { DecisionSheet } from '../DecisionSheet';
import type { ClockDraft } from './useClockDraft';

type Phase = 'editing' | 'saving' | 'confirmingDiscard' | 'leaving';

export interface ClockFooterProps {
  draft: ClockDraft;
}

/** Saves the draft, and asks before it is discarded. */
export function ClockFooter({ draft }: ClockFooterProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const [phase, setPhase] = useState<Phase>('editing');
  usePreventRemove(draft.hasChanges && phase !== 'leaving', () => setPhase('confirmingDiscard'));
  useEffect(() => {
    if (phase === 'leaving') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  const saveDraft = async (): Promise<void> => {
    setPhase('saving');
    try {
      await draft.saveOffsets();
      setPhase('leaving');
    } catch (error) {
      setPhase('editing');
      const message = `Couldn’t save the clock. ${describeError(getErrorCode(error))}`;
      showToast({ tone: 'error', message });
    }
  };
  return (
    <ScreenFooter>
      <View style={styles.actions}>
        <Button
          label="Reset"
          variant="secondary"
          isDisabled={draft.offsetS === 0}
          onPress={() => draft.setOffsetS(0)}
        />
        <Button
          label="Save clock"
          isBusy={phase === 'saving'}
          onPress={saveDraft}
          style={styles.saveButton}
        />
      </View>
      {phase === 'confirmingDiscard' && (
        <DecisionSheet
          title="Discard this clock change?"
          message="Your photos stay where they were on the route."
          confirmLabel="Discard"
          confirmVariant="destructive"
          cancelLabel="Keep editing"
          onDecided={isConfirmed => setPhase(isConfirmed ? 'leaving' : 'editing')}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});

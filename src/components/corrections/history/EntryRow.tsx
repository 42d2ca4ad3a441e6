import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isInFlight,
  type CorrectionBatch,
  type JournalEntry,
} from '../../../domain/corrections/journal';
import { formatItemName } from '../../../domain/format/text';
import { selectIsWriting, selectUndoOutcome } from '../../../store/corrections/correctionsSlice';
import type { ItemOutcome } from '../../../store/corrections/writeTypes';
import { useAppSelector } from '../../../store/hooks';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { IconButton } from '../../common/IconButton';
import { ItemSummary, createLocationLine, type ItemDescription } from '../ItemSummary';
import { useTimeFormatter } from '../useTimeFormatter';
import { SKIP_DESCRIPTIONS, describeWriteError } from '../writeMessages';

export interface EntryRowProps {
  batch: CorrectionBatch;
  entry: JournalEntry;
  onUndo: () => void;
}

export function EntryRow({ batch, entry, onUndo }: EntryRowProps): ReactElement {
  const { assetId, type } = entry;
  const time = useTimeFormatter(batch.workout)(entry.captureTimeMs);
  const isWriting = useAppSelector(selectIsWriting);
  const outcome = useAppSelector(state => selectUndoOutcome(state, batch.id, assetId));
  const description = describeEntry(entry, outcome, isWriting);
  return (
    <View style={styles.row}>
      <ItemSummary assetId={assetId} type={type} time={time} {...description} />
      {entry.state !== 'undone' && (
        <IconButton
          icon={Undo2}
          accessibilityLabel={`Undo ${formatItemName(type, time)}`}
          isDisabled={isWriting}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

/** `outcome` is the result of the latest undo since launch. */
function describeEntry(
  entry: JournalEntry,
  outcome: ItemOutcome | undefined,
  isWriting: boolean,
): ItemDescription {
  const lines = [
    createLocationLine('From', entry.previous.location),
    createLocationLine('To', entry.newLocation),
  ];
  const addNotice = (tag: string, text: string, color: string): ItemDescription => ({
    tags: [{ text: tag, color }],
    lines: [...lines, { text, color }],
  });
  if (entry.state === 'undone') {
    return { tags: [{ text: 'Undone' }], lines };
  }
  if (outcome?.status === 'failed') {
    return addNotice('Failed', describeWriteError(outcome.errorCode), colors.error);
  }
  if (outcome?.status === 'skipped') {
    return addNotice('Skipped', SKIP_DESCRIPTIONS[outcome.reason], colors.warning);
  }
  if (isInFlight(entry) && !isWriting) {
    const text = 'Pacepin can’t read this item right now to check the change.';
    return addNotice('Unconfirmed', text, colors.info);
  }
  return { tags: [], lines };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});

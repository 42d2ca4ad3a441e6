import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BatchSummary } from '../../../domain/corrections/journal';
import { formatCount } from '../../../domain/format/text';
import { sizes, spacing } from '../../../theme/layout';
import { DecisionSheet } from '../DecisionSheet';
import { InterruptedWritesBanner } from '../InterruptedWritesBanner';
import { useLocationWrites } from '../useLocationWrites';
import { BatchCard } from './BatchCard';
import { EntryRow } from './EntryRow';
import { useHistoryRows, type HistoryRow } from './useHistoryRows';

export interface HistoryListProps {
  batches: BatchSummary[];
  footer: ReactElement | null;
}

export function HistoryList({ batches, footer }: HistoryListProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { rows, expandedBatchId, toggleBatch } = useHistoryRows(batches);
  const { startUndo } = useLocationWrites();
  const [rowToUndo, setRowToUndo] = useState<HistoryRow | null>(null);
  const renderRow = (row: HistoryRow): ReactElement =>
    row.entry ? (
      <EntryRow batch={row.batch} entry={row.entry} onUndo={() => setRowToUndo(row)} />
    ) : (
      <BatchCard
        batch={row.batch}
        isExpanded={row.batch.id === expandedBatchId}
        onToggle={() => toggleBatch(row.batch.id)}
        onUndo={() => setRowToUndo(row)}
      />
    );
  return (
    <View style={styles.column}>
      <FlashList
        data={rows}
        keyExtractor={({ batch, entry }) => `${batch.id}/${entry?.assetId ?? ''}`}
        getItemType={({ entry }) => (entry ? 'entry' : 'batch')}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={InterruptedWritesBanner}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
      {rowToUndo && (
        <DecisionSheet
          title={`Undo ${formatCount(countUndoableEntries(rowToUndo), 'correction')}?`}
          message="Each item gets back the location it had before, or none if it had none. Anything that has changed since is left as it is."
          confirmLabel="Put back as before"
          onDecided={isConfirmed => {
            setRowToUndo(null);
            if (isConfirmed) {
              startUndo(rowToUndo.batch, rowToUndo.entry?.assetId);
            }
          }}
        />
      )}
    </View>
  );
}

function countUndoableEntries({ batch, entry }: HistoryRow): number {
  return entry ? 1 : batch.entryCount - batch.undoneCount;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});

import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isHistoryMonth, type HistoryItem } from '../../domain/exportHistory/historyItems';
import { formatCount } from '../../domain/format/text';
import { spacing } from '../../theme/layout';
import { SectionHeader } from '../common/SectionHeader';
import { useListPadding } from '../common/useListPadding';
import { ExportRow } from './ExportRow';

export interface ExportListProps {
  items: HistoryItem[];
}

export function ExportList({ items }: ExportListProps): ReactElement {
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (isHistoryMonth(item) ? String(item.monthStartMs) : item.id)}
      getItemType={item => (isHistoryMonth(item) ? 'month' : 'record')}
      contentContainerStyle={useListPadding()}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  if (!isHistoryMonth(item)) {
    return <ExportRow record={item} />;
  }
  return (
    <View style={styles.month}>
      <SectionHeader
        title={moment(item.monthStartMs).format('MMMM YYYY')}
        detail={formatCount(item.exportCount, 'export')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.md },
});

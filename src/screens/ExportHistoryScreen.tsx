import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LoadingView, StatusView } from '../components/common/StatusView';
import { ExportList } from '../components/exportHistory/ExportList';
import { buildHistoryItems } from '../domain/exportHistory/historyItems';
import { exportHistoryFormat, listExportRecords } from '../store/exportHistory/exportHistory';
import { useRecords } from '../store/persistence/useRecords';
import { colors } from '../theme/colors';

export function ExportHistoryScreen(): ReactElement {
  const { status, records: chunks, retry } = useRecords(exportHistoryFormat);
  const items = useMemo(() => buildHistoryItems(listExportRecords(chunks)), [chunks]);
  return (
    <Screen>
      <ScreenHeader title="Export history" />
      {status === 'loading' && <LoadingView label="Loading your exports" />}
      {status === 'error' && (
        <StatusView
          icon={TriangleAlert}
          iconColor={colors.error}
          title="Couldn’t open your export history"
          message="Your saved photos and videos aren’t affected."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {status === 'ready' && items.length === 0 && (
        <StatusView
          icon={History}
          title="No exports yet"
          message="Open a workout to save an overlay or share a GPX file, and it will be listed here."
        />
      )}
      {items.length > 0 && <ExportList items={items} />}
    </Screen>
  );
}

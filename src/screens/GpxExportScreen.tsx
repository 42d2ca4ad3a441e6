import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function GpxExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="GpxExport" />
    </Screen>
  );
}

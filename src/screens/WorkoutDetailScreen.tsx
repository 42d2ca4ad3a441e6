import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function WorkoutDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="WorkoutDetail" />
    </Screen>
  );
}

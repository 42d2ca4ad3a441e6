import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import type { Workout } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsExportAllowed } from '../../store/unlocks/unlocks';
import { colors } from '../../theme/colors';

const ICON_SIZE = 15;

export interface LockIndicatorProps {
  workout: Workout;
}

/** Decorative: the row's label states the lock. A workout without a route has nothing to lock. */
export function LockIndicator({ workout }: LockIndicatorProps): ReactElement | null {
  const isAllowed = useAppSelector(state => selectIsExportAllowed(state, workout));
  if (!workout.hasRoute) {
    return null;
  }
  return isAllowed ? (
    <LockOpen size={ICON_SIZE} color={colors.action} />
  ) : (
    <Lock size={ICON_SIZE} color={colors.muted} />
  );
}

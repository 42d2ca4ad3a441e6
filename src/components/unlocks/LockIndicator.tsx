import type { ReactElement } from 'react';
import type { Workout } from '../../domain/types';

export function LockIndicator(_props: { workout: Workout }): ReactElement | null {
  return null;
}

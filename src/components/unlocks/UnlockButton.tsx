import type { ReactElement } from 'react';
import type { Workout } from '../../domain/types';

export function UnlockButton(_props: { workout: Workout }): ReactElement | null {
  return null;
}

import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  damagedRecordsAcknowledged,
  selectHasDamagedRecords,
} from '../../store/persistence/recordsSlice';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Reports stored values that could not be read and were moved to a backup key. */
export function DamagedDataSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectHasDamagedRecords);
  const handleClose = (): void => {
    dispatch(damagedRecordsAcknowledged());
  };
  return (
    <Sheet
      isOpen={isOpen}
      title="Some saved data couldn’t be read"
      message="Pacepin kept a copy on this device and carried on without it. A setting, unlock or history entry may be missing. Your photos and workouts aren’t affected."
      actions={<Button label="OK" onPress={handleClose} />}
      onClosed={handleClose}
    />
  );
}

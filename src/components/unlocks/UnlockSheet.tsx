import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ACTIVITIES } from '../../domain/activities';
import type { Workout } from '../../domain/types';
import { getErrorCode, type ServiceErrorCode } from '../../services/ServiceError';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectUnlockQuota, unlockWorkout } from '../../store/unlocks/unlocks';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { describeError } from '../common/errorMessages';
import { Sheet } from '../common/Sheet';
import { QuotaCard } from './QuotaCard';

export interface UnlockSheetProps {
  workout: Workout;
  isOpen: boolean;
  onRequestPaywall: () => void;
  onClosed: (wasDismissed: boolean) => void;
}

export function UnlockSheet({
  workout,
  isOpen,
  onRequestPaywall,
  onClosed,
}: UnlockSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const quota = useAppSelector(state => selectUnlockQuota(state, new Date()), shallowEqual);
  const [isUnlocking, setIsUnlocking] = useState(false);
  const [errorCode, setErrorCode] = useState<ServiceErrorCode | null>(null);
  const { noun } = ACTIVITIES[workout.activityType];
  // After a success `isUnlocking` stays set, so the content holds still while the sheet closes.
  const canUnlock = quota.remainingCount > 0 || isUnlocking;

  const handleUnlock = async (): Promise<void> => {
    setErrorCode(null);
    setIsUnlocking(true);
    try {
      if (await dispatch(unlockWorkout(workout))) {
        haptics.trigger('success');
        return;
      }
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    setIsUnlocking(false);
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={canUnlock ? `Unlock this ${noun}` : 'You’ve used this week’s unlocks'}
      message={
        canUnlock
          ? 'Save as many photos, videos and GPX files from it as you like on this device.'
          : `Come back for this ${noun} when they reset, or export every workout now with Pro.`
      }
      isDismissible={!isUnlocking}
      onClosed={onClosed}
      actions={
        <>
          {canUnlock && (
            <Button
              label="Unlock workout"
              icon={LockOpen}
              isBusy={isUnlocking}
              onPress={handleUnlock}
            />
          )}
          <Button
            label="See Pacepin Pro"
            variant={canUnlock ? 'proLink' : 'pro'}
            isDisabled={isUnlocking}
            onPress={onRequestPaywall}
          />
        </>
      }
    >
      <QuotaCard quota={quota} />
      {errorCode && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Couldn’t unlock this workout"
          message={`No unlock was used. ${describeError(errorCode)}`}
        />
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import type { GpxOptions } from '../../domain/gpx/serializeGpx';
import type { RouteTrack } from '../../domain/route/track';
import type { Workout } from '../../domain/types';
import { getErrorCode } from '../../services/ServiceError';
import { shareGpx } from '../../store/gpx/shareGpx';
import { useAppDispatch, useServices } from '../../store/hooks';
import { describeError } from '../common/errorMessages';
import { useToast } from '../common/ToastProvider';

export interface GpxShare {
  /** The track whose share is in progress. */
  activeTrack: RouteTrack | null;
  shareTrack: (track: RouteTrack) => Promise<void>;
}

/** Shares a track and reports the outcome. A cancelled or failed share does not call `onShared`. */
export function useGpxShare(workout: Workout, options: GpxOptions, onShared: () => void): GpxShare {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();
  const [activeTrack, setActiveTrack] = useState<RouteTrack | null>(null);

  const shareTrack = async (track: RouteTrack): Promise<void> => {
    setActiveTrack(track);
    try {
      const result = await dispatch(shareGpx(workout, track, options));
      if (result.status === 'shared') {
        haptics.trigger('success');
        showToast(
          result.isRecorded
            ? { tone: 'success', message: 'GPX file shared.' }
            : {
                tone: 'info',
                message: 'GPX file shared, but it couldn’t be added to your history.',
              },
        );
        onShared();
      }
    } catch (error) {
      const message = `Couldn’t share the file. ${describeError(getErrorCode(error))}`;
      showToast({ tone: 'error', message });
    } finally {
      setActiveTrack(null);
    }
  };

  return { activeTrack, shareTrack };
}

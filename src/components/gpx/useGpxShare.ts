import type { GpxOptions } from '../../domain/gpx/serializeGpx';
import type { RouteTrack } from '../../domain/route/track';
import type { Workout } from '../../domain/types';
import { shareGpx } from '../../store/gpx/shareGpx';
import { useAppDispatch, useServices } from '../../store/hooks';
import { useToast } from '../common/ToastProvider';
import { useExclusiveTask } from '../common/useExclusiveTask';

export interface GpxShare {
  /** The track whose share is in progress. */
  activeTrack: RouteTrack | null;
  shareTrack: (track: RouteTrack) => void;
}

/** Shares a track and reports the outcome. A cancelled or failed share does not call `onShared`. */
export function useGpxShare(workout: Workout, options: GpxOptions, onShared: () => void): GpxShare {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();
  const { activeKey, runTask } = useExclusiveTask<RouteTrack>();

  const shareTrack = (track: RouteTrack): void =>
    runTask(track, 'Couldn’t share the file.', async () => {
      const result = await dispatch(shareGpx(workout, track, options));
      if (result.status === 'cancelled') {
        return;
      }
      haptics.trigger('success');
      showToast(
        result.isRecorded
          ? { tone: 'success', message: 'GPX file shared.' }
          : { tone: 'info', message: 'GPX file shared, but it couldn’t be added to your history.' },
      );
      onShared();
    });

  return { activeTrack: activeKey, shareTrack };
}

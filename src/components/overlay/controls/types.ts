import type { OverlayPrefs } from '../../../domain/overlay/prefs';
import type { RouteTrack } from '../../../domain/route/track';
import type { ActivityType } from '../../../domain/types';

/** Every section of the controls takes these. */
export interface ControlsProps {
  prefs: OverlayPrefs;
  onChange: (changes: Partial<OverlayPrefs>) => void;
  /** For the style swatches. */
  track: RouteTrack;
  /** Null labels the metrics for any activity. */
  activityType: ActivityType | null;
}

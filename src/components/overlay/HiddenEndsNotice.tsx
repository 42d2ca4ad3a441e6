import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import type { MapGeometry } from '../../domain/overlay/mapGeometry';
import type { OverlayStyle } from '../../domain/overlay/prefs';
import { Banner } from '../common/Banner';

export interface HiddenEndsNoticeProps {
  geometry: MapGeometry;
  mapStyle: OverlayStyle;
  isVideo: boolean;
  onShowEnds: () => void;
}

/** Says why "Hide start and end" removed the marker or the base map. */
export function HiddenEndsNotice(props: HiddenEndsNoticeProps): ReactElement | null {
  const message = describeHiding(props);
  return message === null ? null : (
    <Banner
      icon={EyeOff}
      message={message}
      action={{ label: 'Show ends', onPress: props.onShowEnds }}
    />
  );
}

function describeHiding({ geometry, mapStyle, isVideo }: HiddenEndsNoticeProps): string | null {
  if (geometry.isRouteTooShort && mapStyle !== 'routeOnly') {
    return 'This route is too short to hide its start and end, so it’s drawn without a map.';
  }
  if (geometry.markerRange.startS === 0 && geometry.markerRange.endS === null) {
    return null;
  }
  return isVideo
    ? 'Your position isn’t marked while you’re near the hidden start or end.'
    : 'This was taken near the hidden start or end, so your position isn’t marked.';
}

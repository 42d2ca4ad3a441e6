import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { BaseMapState } from '../../store/overlay/useBaseMap';
import { Banner } from '../common/Banner';

export interface BaseMapNoticeProps {
  baseMap: BaseMapState;
}

/** Says when the chosen style is replaced by the plain background. */
export function BaseMapNotice({ baseMap }: BaseMapNoticeProps): ReactElement | null {
  if (baseMap.status === 'notConfigured') {
    return (
      <Banner
        icon={MapPinOff}
        message="Maps aren’t available, so your route is drawn on a plain background."
      />
    );
  }
  if (baseMap.status !== 'failed') {
    return null;
  }
  const cause = baseMap.errorCode === 'offline' ? 'You’re offline' : 'The map didn’t load';
  return (
    <Banner
      icon={MapPinOff}
      tone="warning"
      message={`${cause}, so your route is drawn on a plain background.`}
      action={{ label: 'Reload map', onPress: baseMap.retry }}
    />
  );
}

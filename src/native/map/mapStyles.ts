import { PROVIDER_GOOGLE, type MapStyleElement, type MapViewProps } from 'react-native-maps';
import type { BaseMapStyle } from '../../domain/types';
import { colors } from '../../theme/colors';

const MUTED_COLORS = {
  park: '#1F2F29',
  road: '#2D3634',
  highway: '#3A4441',
  border: '#47514E',
};

const HIDDEN = [{ visibility: 'off' }];

const WITHOUT_BUSINESSES: MapStyleElement[] = [{ featureType: 'poi.business', stylers: HIDDEN }];

/** Dark terrain on which the route is the only bright line. Later rules override earlier ones. */
const MUTED_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapCasing }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: MUTED_COLORS.border }],
  },
  { featureType: 'administrative.land_parcel', stylers: HIDDEN },
  { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: MUTED_COLORS.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: MUTED_COLORS.road }] },
  { featureType: 'road', elementType: 'labels', stylers: HIDDEN },
  {
    featureType: 'road.highway',
    elementType: 'geometry',
    stylers: [{ color: MUTED_COLORS.highway }],
  },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  { featureType: 'water', elementType: 'labels.text.fill', stylers: [{ color: colors.info }] },
];

export const MAP_STYLE_PROPS: Record<BaseMapStyle, MapViewProps> = {
  standard: { mapType: 'standard', customMapStyle: WITHOUT_BUSINESSES },
  satellite: { mapType: 'satellite' },
  muted: { mapType: 'standard', customMapStyle: MUTED_STYLE },
};

/** A north-up, flat Google map with none of the provider's controls. */
export const FLAT_MAP_PROPS: MapViewProps = {
  provider: PROVIDER_GOOGLE,
  // The system's dark mode must not recolour the standard style.
  userInterfaceStyle: 'light',
  paddingAdjustmentBehavior: 'never',
  moveOnMarkerPress: false,
  pitchEnabled: false,
  rotateEnabled: false,
  showsBuildings: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
};

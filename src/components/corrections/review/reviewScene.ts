import { sampleEvenly } from '../../../domain/collections';
import { buildLocationLink, measureRouteExtentM } from '../../../domain/corrections/mapGeometry';
import { getNewLocation, getOldLocation } from '../../../domain/corrections/proposals';
import type { SelectableItem } from '../../../domain/corrections/review';
import type { RouteTrack } from '../../../domain/route/track';
import type { Coordinate } from '../../../domain/types';
import type { MapLine, MapMarker } from '../../../services/MapView';
import { colors } from '../../../theme/colors';
import { createPhotoMarker, createShapeMarker } from '../../map/markers';

/** Each marker is a native view. */
const MAX_DOT_COUNT = 24;
const MAX_LINK_COUNT = 10;
const MAX_PHOTO_PIN_COUNT = 8;

export interface ReviewScene {
  markers: MapMarker[];
  lines: MapLine[];
  /** The old locations that the map keeps in view. */
  extraCoordinates: Coordinate[];
}

/** A dot at each route position, and a dashed line to each old location that differs. */
export function buildReviewScene(track: RouteTrack, items: SelectableItem[]): ReviewScene {
  const scene: ReviewScene = { markers: [], lines: [], extraCoordinates: [] };
  const routeExtentM = measureRouteExtentM(track);
  const differingItems = items.filter(({ classification }) => classification === 'differs');
  for (const { proposal } of sampleEvenly(differingItems, MAX_LINK_COUNT)) {
    const id = `old-${proposal.assetId}`;
    const routePosition = getNewLocation(proposal);
    const oldLocation = getOldLocation(proposal) ?? routePosition;
    const { end, isInView } = buildLocationLink(routePosition, oldLocation, routeExtentM);
    const coordinates = [routePosition, end];
    scene.lines.push({ id, coordinates, color: colors.mismatch, width: 2, isDashed: true });
    const marker = { id, coordinate: oldLocation, accessibilityLabel: 'Current location' };
    scene.markers.push(createShapeMarker(marker, 'ring', colors.mismatch));
    if (isInView) {
      scene.extraCoordinates.push(oldLocation);
    }
  }
  for (const item of sampleEvenly(items, MAX_DOT_COUNT)) {
    const marker = {
      id: `new-${item.proposal.assetId}`,
      coordinate: getNewLocation(item.proposal),
      accessibilityLabel: 'Route position',
    };
    scene.markers.push(createShapeMarker(marker, 'dot', getDotColor(item)));
  }
  return scene;
}

export function buildSelectionMarkers(
  checkedItems: SelectableItem[],
  hasPhotoPins: boolean,
): MapMarker[] {
  const accessibilityLabel = 'Selected position';
  const shape = checkedItems.length > MAX_DOT_COUNT / 2 ? 'dot' : 'largeDot';
  const dots = sampleEvenly(checkedItems, MAX_DOT_COUNT).map(({ proposal }, index) => {
    // A toggle shifts the whole sample. With these IDs the markers move instead of remounting.
    const id = `selected-${index}`;
    const coordinate = getNewLocation(proposal);
    return createShapeMarker({ id, coordinate, accessibilityLabel }, shape);
  });
  const pinnedItems = hasPhotoPins ? sampleEvenly(checkedItems, MAX_PHOTO_PIN_COUNT) : [];
  const pins = pinnedItems.map(({ proposal }) => {
    const id = `pin-${proposal.assetId}`;
    const coordinate = getNewLocation(proposal);
    return createPhotoMarker({ id, coordinate, accessibilityLabel }, proposal.assetId);
  });
  return [...dots, ...pins];
}

/** The colour of the row's tag. */
function getDotColor({ classification, proposal }: SelectableItem): string {
  if (proposal.estimateReason) {
    return colors.info;
  }
  if (classification === 'missing') {
    return colors.warning;
  }
  return classification === 'differs' ? colors.mismatch : colors.action;
}

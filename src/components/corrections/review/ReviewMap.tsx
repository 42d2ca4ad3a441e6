import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { SelectableItem } from '../../../domain/corrections/review';
import { createUniformInsets } from '../../../domain/mercator';
import type { RouteTrack } from '../../../domain/route/track';
import { useSelection } from '../../../store/corrections/useSelection';
import { spacing } from '../../../theme/layout';
import { useIsWideWindow } from '../../common/useIsWideWindow';
import { PHOTO_PIN_SIZE } from '../../map/PhotoPin';
import { RouteMap } from '../../map/RouteMap';
import { buildReviewScene, buildSelectionMarkers } from './reviewScene';

/** In a shorter window, photo pins would cover the route. */
const MIN_PHOTO_PIN_WINDOW_HEIGHT = 600;
const COMPACT_PADDING = createUniformInsets(spacing.xl);
const PHOTO_PIN_PADDING = {
  ...createUniformInsets(spacing.page),
  top: PHOTO_PIN_SIZE.height + spacing.md,
};

export interface ReviewMapProps {
  track: RouteTrack;
  items: SelectableItem[];
}

/** A check box responds first, and the markers follow in an interruptible render. */
export function ReviewMap(props: ReviewMapProps): ReactElement {
  const checkedItems = useDeferredValue(useSelection(props.items).checkedItems);
  return <SelectionMap {...props} checkedItems={checkedItems} />;
}

const SelectionMap = memo(function SelectionMapView({
  track,
  items,
  checkedItems,
}: ReviewMapProps & { checkedItems: SelectableItem[] }): ReactElement {
  const isWide = useIsWideWindow();
  const { height } = useWindowDimensions();
  const hasPhotoPins = isWide && height >= MIN_PHOTO_PIN_WINDOW_HEIGHT;
  const scene = useMemo(() => buildReviewScene(track, items), [track, items]);
  return (
    <RouteMap
      {...scene}
      track={track}
      markers={[...scene.markers, ...buildSelectionMarkers(checkedItems, hasPhotoPins)]}
      padding={hasPhotoPins ? PHOTO_PIN_PADDING : COMPACT_PADDING}
      isInteractive={isWide}
      style={styles.map}
    />
  );
});

const styles = StyleSheet.create({
  map: { flex: 1 },
});

import Clock from 'lucide-react-native/icons/clock';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { countChanges, type SelectableItem } from '../../../domain/corrections/review';
import { formatCount, formatMediaCount } from '../../../domain/format/text';
import type { Workout } from '../../../domain/types';
import { useClockHint } from '../../../store/corrections/useCameras';
import { colors } from '../../../theme/colors';
import { Banner } from '../../common/Banner';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { DecisionSheet } from '../DecisionSheet';
import { ThumbnailStrip } from '../ThumbnailStrip';

export interface ApplySheetProps {
  workout: Workout;
  items: SelectableItem[];
  onDecided: (isConfirmed: boolean) => void;
}

export function ApplySheet({ workout, items, onDecided }: ApplySheetProps): ReactElement {
  const { addedCount, replacedCount, estimatedCount } = countChanges(items);
  const mediaItems = items.map(({ item }) => item);
  const suspectIds = new Set(useClockHint(workout)?.camera.entries.map(({ item }) => item.assetId));
  const suspectItems = mediaItems.filter(item => suspectIds.has(item.assetId));
  return (
    <DecisionSheet
      title={`Update ${formatMediaCount(mediaItems)}?`}
      message="Only the location changes. Pacepin keeps the old one, so you can undo this later."
      confirmLabel={items.length === 1 ? 'Update location' : 'Update locations'}
      onDecided={onDecided}
    >
      <ThumbnailStrip assetIds={mediaItems.map(item => item.assetId)} totalCount={items.length} />
      {suspectItems.length > 0 && (
        <Banner
          icon={Clock}
          tone="warning"
          message={`This includes ${formatMediaCount(
            suspectItems,
          )} from a camera whose clock may be wrong. If it is, cancel and fix the clock first.`}
        />
      )}
      <ListGroup>
        {addedCount > 0 && (
          <ListRow
            icon={MapPinPlus}
            label={`${formatCount(addedCount, 'location')} added`}
            description="Where there was none"
          />
        )}
        {replacedCount > 0 && (
          <ListRow
            icon={MapPinPen}
            iconColor={colors.mismatch}
            label={`${formatCount(replacedCount, 'location')} replaced`}
            description="With the position on your route"
          />
        )}
        {estimatedCount > 0 && (
          <ListRow
            icon={SatelliteDish}
            iconColor={colors.info}
            label={`${formatCount(estimatedCount, 'of these is', 'of these are')} estimated`}
            description="GPS was weak or missing at the time"
          />
        )}
      </ListGroup>
    </DecisionSheet>
  );
}

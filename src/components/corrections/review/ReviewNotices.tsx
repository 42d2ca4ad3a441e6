import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewItem, SelectableItem } from '../../../domain/corrections/review';
import { formatMediaCount } from '../../../domain/format/text';
import type { Workout } from '../../../domain/types';
import { useSelection } from '../../../store/corrections/useSelection';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../common/Banner';
import { useMediaAccessActions } from '../../common/useMediaAccessActions';
import { InterruptedWritesBanner } from '../InterruptedWritesBanner';
import { ClockHintBanner } from './ClockHintBanner';

export interface ReviewNoticesProps {
  workout: Workout;
  reviewItems: ReviewItem[];
  selectableItems: SelectableItem[];
}

/** The banners above the rows. */
export function ReviewNotices({
  workout,
  reviewItems,
  selectableItems,
}: ReviewNoticesProps): ReactElement {
  const { manageSelection, allowLocations } = useMediaAccessActions();
  const { failedItems, skippedItems } = useSelection(selectableItems);
  const areLocationsHidden = reviewItems.some(
    ({ item }) => item.locationRestriction === 'permissionDenied',
  );
  const isEveryItemOnRoute =
    selectableItems.length > 0 &&
    selectableItems.every(({ classification }) => classification === 'proposed');
  return (
    <View style={styles.notices}>
      <InterruptedWritesBanner />
      {failedItems.length > 0 && (
        <Banner
          icon={CircleAlert}
          tone="error"
          title={`${formatMediaCount(failedItems.map(({ item }) => item))} couldn’t be updated`}
          message="Still selected, so you can try again."
        />
      )}
      {skippedItems.length > 0 && (
        <Banner
          icon={ShieldCheck}
          tone="warning"
          title={`${formatMediaCount(skippedItems.map(({ item }) => item))} skipped`}
          message="Pacepin leaves a location alone if it changed after you reviewed it."
        />
      )}
      {areLocationsHidden && (
        <Banner
          icon={MapPinOff}
          tone="warning"
          title="Photo locations are hidden"
          message="Pacepin needs to see them to know which are missing."
          action={allowLocations}
        />
      )}
      {manageSelection && (
        <Banner
          icon={Images}
          message="Only the photos you selected are listed."
          action={manageSelection}
        />
      )}
      <ClockHintBanner workout={workout} />
      {isEveryItemOnRoute && (
        <Banner icon={MapPinCheck} tone="action" message="Nothing left to fix here." />
      )}
      {/* Makes the gap follow the last banner, and takes no space when there is none. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});

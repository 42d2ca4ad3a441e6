import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimelineState } from '../../store/mediaQueries';
import { spacing } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { describeError } from '../common/errorMessages';
import { Skeleton } from '../common/Skeleton';
import { useMediaAccessActions } from '../common/useMediaAccessActions';
import { PAGER_HEIGHT, PAGER_THUMBNAIL_SIZE } from './ThumbnailPager';

export interface TimelinePlaceholderProps {
  timeline: TimelineState;
}

/** What to show for a timeline that has no entries. */
export function TimelinePlaceholder({ timeline }: TimelinePlaceholderProps): ReactElement {
  const { allowAccess, manageSelection } = useMediaAccessActions();

  switch (timeline.status) {
    case 'loading':
      return (
        <View accessible aria-label="Loading photos and videos" style={styles.skeletons}>
          {[0, 1, 2].map(key => (
            <Skeleton key={key} width={PAGER_THUMBNAIL_SIZE} height={PAGER_THUMBNAIL_SIZE} />
          ))}
        </View>
      );
    case 'error':
      return (
        <Banner
          tone="error"
          icon={TriangleAlert}
          title="Couldn’t load your photos"
          message={describeError(timeline.errorCode)}
          action={{ label: 'Try again', onPress: timeline.retry }}
        />
      );
    case 'noAccess':
      return (
        <Banner
          icon={Images}
          message="Allow photo access to see what you shot on the way."
          action={allowAccess}
        />
      );
    case 'ready':
      return manageSelection ? (
        <Banner
          icon={Images}
          message="None of the photos you selected were taken during this workout."
          action={manageSelection}
        />
      ) : (
        <Banner icon={ImageOff} message="No photos or videos were taken during this workout." />
      );
  }
}

const styles = StyleSheet.create({
  skeletons: {
    height: PAGER_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});

import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMediaCount } from '../../domain/format/text';
import { selectMediaStatus } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { TimelineState } from '../../store/mediaQueries';
import { spacing } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { describeError } from '../common/errorMessages';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { usePermissionActions } from '../common/usePermissionActions';
import {
  PAGER_HEIGHT,
  PAGER_THUMBNAIL_SIZE,
  ThumbnailPager,
  type ThumbnailPagerProps,
} from './ThumbnailPager';
import { useTimelineSelection } from './useTimelineSelection';

export interface TimelineSectionProps extends Omit<ThumbnailPagerProps, 'selection'> {
  timeline: TimelineState;
}

export const TimelineSection = memo(function TimelineSectionView({
  timeline,
  ...pagerProps
}: TimelineSectionProps): ReactElement {
  const selection = useTimelineSelection(timeline);
  const { entries, selectedEntry } = selection;
  const title = useMemo(() => formatMediaCount(entries.map(entry => entry.item)), [entries]);
  return (
    <View style={styles.section}>
      {selectedEntry ? (
        <>
          <SectionHeader title={title} detail={pagerProps.labels.formatCaption(selectedEntry)} />
          <ThumbnailPager {...pagerProps} selection={selection} />
        </>
      ) : (
        <>
          <SectionHeader title="Photos and videos" />
          <TimelinePlaceholder timeline={timeline} />
        </>
      )}
    </View>
  );
});

/** What to show for a timeline that has no entries. */
export function TimelinePlaceholder({ timeline }: { timeline: TimelineState }): ReactElement {
  const { access } = useAppSelector(selectMediaStatus);
  const { requestMedia, openMediaSettings, manageSelection } = usePermissionActions();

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
          action={
            access === 'denied'
              ? {
                  label: 'Open Settings',
                  onPress: openMediaSettings,
                }
              : { label: 'Continue', onPress: requestMedia }
          }
        />
      );
    case 'ready':
      return access === 'limited' ? (
        <Banner
          icon={Images}
          message="None of the photos you shared with Pacepin were taken during this workout."
          action={{
            label: 'Manage',
            onPress: manageSelection,
          }}
        />
      ) : (
        <Banner icon={ImageOff} message="No photos or videos were taken during this workout." />
      );
  }
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  skeletons: {
    height: PAGER_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});

import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMediaCount } from '../../domain/format/text';
import type { TimelineState } from '../../store/mediaQueries';
import { spacing } from '../../theme/layout';
import { SectionHeader } from '../common/SectionHeader';
import { ThumbnailPager, type ThumbnailPagerProps } from './ThumbnailPager';
import { TimelinePlaceholder } from './TimelinePlaceholder';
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

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

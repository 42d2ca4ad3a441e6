import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { TimelineEntry } from '../../domain/timeline';
import type { Size } from '../../domain/types';
import type { EntryLabels } from '../detail/useEntryLabels';
import type { TimelineSelection } from '../detail/useTimelineSelection';
import { ViewerPage } from './ViewerPage';

export interface ViewerPagerProps {
  selection: TimelineSelection;
  labels: EntryLabels;
  pageSize: Size;
}

/** One page per item. Swiping changes the selection, and a changed selection turns the page. */
export function ViewerPager({
  selection: { entries, selectedIndex, selectAsset },
  labels,
  pageSize,
}: ViewerPagerProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const initialIndex = useRef(selectedIndex).current;
  const shownIndexRef = useRef(selectedIndex);

  useEffect(() => {
    if (shownIndexRef.current !== selectedIndex) {
      shownIndexRef.current = selectedIndex;
      listRef.current?.scrollToOffset({ offset: selectedIndex * pageSize.width, animated: false });
    }
  }, [selectedIndex, pageSize.width]);

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const index = Math.round(event.nativeEvent.contentOffset.x / pageSize.width);
    if (index !== shownIndexRef.current && entries[index]) {
      shownIndexRef.current = index;
      selectAsset(entries[index].item.assetId);
    }
  };

  return (
    <FlashList
      ref={listRef}
      horizontal
      pagingEnabled
      data={entries}
      initialScrollIndex={initialIndex}
      keyExtractor={entry => entry.item.assetId}
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      renderItem={({ item: entry, index }) => (
        // Flattening this view when it becomes visible would move its player to another parent.
        <View aria-hidden={index !== selectedIndex} collapsable={false} style={pageSize}>
          {Math.abs(index - selectedIndex) <= 1 && (
            <ViewerPage
              key={entry.item.assetId}
              item={entry.item}
              name={labels.formatName(entry)}
              size={pageSize}
              isCurrent={index === selectedIndex}
            />
          )}
        </View>
      )}
    />
  );
}

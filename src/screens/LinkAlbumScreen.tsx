import { useState, type ReactElement } from 'react';
import { AddItemsSheet } from '../components/albums/AddItemsSheet';
import { AlbumAccessNotice } from '../components/albums/AlbumAccessNotice';
import { AlbumPicker } from '../components/albums/AlbumPicker';
import { LinkedAlbumCard } from '../components/albums/LinkedAlbumCard';
import { useAlbumLink } from '../components/albums/useAlbumLink';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { WorkoutLoader } from '../components/common/WorkoutLoader';
import { formatWorkoutTitle } from '../domain/format/dates';
import type { Workout } from '../domain/types';
import type { ScreenPropsOf } from '../navigation/types';
import type { Album } from '../services/MediaLibrary';
import { selectMediaStatus } from '../store/deviceSlice';
import { useAppSelector, useServices } from '../store/hooks';
import { useTimeline } from '../store/mediaQueries';
import { colors } from '../theme/colors';

const TITLE = 'Link album';

export function LinkAlbumScreen({ route }: ScreenPropsOf<'LinkAlbum'>): ReactElement {
  return (
    <WorkoutLoader workoutId={route.params.workoutId} title={TITLE}>
      {workout => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={formatWorkoutTitle(workout)} />
          <LinkAlbumContent workout={workout} />
        </Screen>
      )}
    </WorkoutLoader>
  );
}

function LinkAlbumContent({ workout }: { workout: Workout }): ReactElement {
  const { mediaLibrary, haptics } = useServices();
  const hasFullAccess = useAppSelector(selectMediaStatus).access === 'full';
  const link = useAlbumLink(workout.id);
  const timeline = useTimeline(workout);
  /** The album that the add sheet is open for. */
  const [targetAlbum, setTargetAlbum] = useState<Pick<Album, 'albumId' | 'title'> | null>(null);

  if (!hasFullAccess) {
    return <AlbumAccessNotice link={link} />;
  }

  const items = timeline.status === 'ready' ? timeline.entries.map(entry => entry.item) : [];
  const canAddItems = items.length > 0 && !mediaLibrary.capabilities.areAlbumsDirectories;

  const handleLinked = (album: Album): void => {
    haptics.trigger('commit');
    if (canAddItems) {
      setTargetAlbum(album);
    }
  };

  const header = link ? (
    <LinkedAlbumCard
      link={link}
      onAddItems={
        canAddItems
          ? () => setTargetAlbum({ albumId: link.albumId, title: link.albumTitle })
          : undefined
      }
    />
  ) : (
    <AppText color={colors.body}>
      Keep this workout’s pictures together. Every overlay you save goes into the album you choose.
    </AppText>
  );

  return (
    <>
      <AlbumPicker workout={workout} link={link} header={header} onLinked={handleLinked} />
      {targetAlbum && (
        <AddItemsSheet album={targetAlbum} items={items} onClosed={() => setTargetAlbum(null)} />
      )}
    </>
  );
}

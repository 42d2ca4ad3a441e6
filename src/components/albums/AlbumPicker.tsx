import { FlashList } from '@shopify/flash-list';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatAlbumTitle } from '../../domain/albums/albumTitle';
import { formatInteger } from '../../domain/format/quantities';
import type { Workout } from '../../domain/types';
import type { Album } from '../../services/MediaLibrary';
import { getErrorCode } from '../../services/ServiceError';
import { linkAlbum, type AlbumLink } from '../../store/albums/albumLinks';
import { createAlbum, useListAlbumsQuery } from '../../store/albums/albumQueries';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { describeError } from '../common/errorMessages';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { LoadingView, StatusContent } from '../common/StatusView';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { useListPadding } from '../common/useListPadding';
import { AlbumRow } from './AlbumRow';

export interface AlbumPickerProps {
  workout: Workout;
  link: AlbumLink | null;
  header: ReactNode;
  onLinked: (album: Album) => void;
}

/** Links an existing album, or a new one named after the workout's date. Needs full photo access. */
export function AlbumPicker({ workout, link, header, onLinked }: AlbumPickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { data: albums, error, isFetching, refetch } = useListAlbumsQuery();
  const { activeKey, runTask } = useExclusiveTask<'create' | 'link'>();
  const newTitle = formatAlbumTitle(workout);
  const canCreate =
    albums !== undefined &&
    link?.albumTitle !== newTitle &&
    albums.every(album => album.title !== newTitle);

  const saveLink = async (album: Album): Promise<void> => {
    await dispatch(linkAlbum(workout.id, album));
    onLinked(album);
  };
  const linkNewAlbum = (): void =>
    runTask('create', 'Couldn’t link a new album.', async () =>
      saveLink(await dispatch(createAlbum(newTitle))),
    );

  const renderPlaceholder = (): ReactElement => {
    if (albums) {
      return <StatusContent icon={Images} iconColor={colors.info} title="No albums yet" />;
    }
    if (error && !isFetching) {
      return (
        <StatusContent
          icon={TriangleAlert}
          iconColor={colors.error}
          title="Couldn’t load your albums"
          message={describeError(getErrorCode(error))}
          action={{ label: 'Try again', onPress: refetch }}
        />
      );
    }
    return <LoadingView label="Loading your albums" />;
  };

  return (
    <FlashList
      data={albums}
      keyExtractor={album => album.albumId}
      contentContainerStyle={useListPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {canCreate && (
            <ListGroup>
              <ListRow
                icon={FolderPlus}
                label="New album"
                description={newTitle}
                trailing={
                  activeKey === 'create' ? <ActivityIndicator color={colors.action} /> : null
                }
                onPress={linkNewAlbum}
              />
            </ListGroup>
          )}
          <SectionHeader title="Your albums" detail={albums && formatInteger(albums.length)} />
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item: album }) => (
        <AlbumRow
          album={album}
          isLinked={album.albumId === link?.albumId}
          onPress={() => runTask('link', 'Couldn’t link the album.', () => saveLink(album))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

import { shallowEqual } from 'react-redux';
import * as v from 'valibot';
import type { Album } from '../../services/MediaLibrary';
import type { RecordFormat } from '../persistence/recordFormat';
import { selectRecords, updateRecord } from '../persistence/records';
import type { AppThunk, RootState } from '../types';

export interface AlbumLink {
  workoutId: string;
  albumId: string;
  albumTitle: string;
  /** False for a new Android album, which the library lists only once it holds an export. */
  hasBeenListed: boolean;
}

/** One record per workout ID. */
export const albumLinksFormat: RecordFormat<AlbumLink> = {
  name: 'albumLinks',
  schema: v.object({
    workoutId: v.string(),
    albumId: v.string(),
    albumTitle: v.string(),
    hasBeenListed: v.boolean(),
  }),
  migrations: [],
};

export function selectAlbumLink(state: RootState, workoutId: string): AlbumLink | null {
  return selectRecords(state, albumLinksFormat)[workoutId] ?? null;
}

export function linkAlbum(workoutId: string, album: Album): AppThunk {
  return (dispatch, _getState, { services }) => {
    const { areAlbumsDirectories } = services.mediaLibrary.capabilities;
    return dispatch(
      updateRecord(albumLinksFormat, workoutId, () => ({
        workoutId,
        albumId: album.albumId,
        albumTitle: album.title,
        hasBeenListed: !areAlbumsDirectories || album.itemCount > 0,
      })),
    );
  };
}

export function unlinkAlbum(workoutId: string): AppThunk {
  return updateRecord(albumLinksFormat, workoutId, () => undefined);
}

/**
 * Follows a rename of the linked album, and clears the link when the album was deleted. Resolves
 * with the cleared link, else null.
 */
export function verifyAlbumLink(workoutId: string): AppThunk<Promise<AlbumLink | null>> {
  return async (dispatch, getState, { services: { mediaLibrary } }) => {
    const link = selectAlbumLink(getState(), workoutId);
    // Without full access albums are hidden, which is not evidence of a deletion.
    if (!link || (await mediaLibrary.getStatus()).access !== 'full') {
      return null;
    }
    const album = (await mediaLibrary.listAlbums()).find(({ albumId }) => albumId === link.albumId);
    let clearedLink: AlbumLink | null = null;
    await dispatch(
      updateRecord(albumLinksFormat, workoutId, current => {
        if (current !== link) {
          return current;
        }
        const reconciledLink = reconcileLink(link, album);
        clearedLink = reconciledLink ? null : link;
        return reconciledLink;
      }),
    );
    return clearedLink;
  };
}

function reconcileLink(link: AlbumLink, album: Album | undefined): AlbumLink | undefined {
  if (!album) {
    return link.hasBeenListed ? undefined : link;
  }
  const listedLink = { ...link, albumTitle: album.title, hasBeenListed: true };
  return shallowEqual(link, listedLink) ? link : listedLink;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectAlbumLink, verifyAlbumLink, type AlbumLink } from '../../store/albums/albumLinks';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { useFailureToast, useToast } from '../common/ToastProvider';

/** The workout's link. While the screen is focused, it clears a deleted album's link and says so. */
export function useAlbumLink(workoutId: string): AlbumLink | null {
  const dispatch = useAppDispatch();
  const { mediaLibrary } = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();

  useFocusEffect(
    useCallback(() => {
      const verifyLink = (): void => {
        const verification = dispatch(verifyAlbumLink(workoutId)).then(clearedLink => {
          if (clearedLink) {
            const message = `The album “${clearedLink.albumTitle}” was deleted, so it’s no longer linked.`;
            showToast({ tone: 'info', message });
          }
        });
        reportFailure(verification, 'Couldn’t check the linked album.');
      };
      verifyLink();
      return mediaLibrary.subscribe(verifyLink);
    }, [dispatch, mediaLibrary, reportFailure, showToast, workoutId]),
  );

  return useAppSelector(state => selectAlbumLink(state, workoutId));
}

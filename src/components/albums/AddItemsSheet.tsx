import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMediaCount } from '../../domain/format/text';
import type { MediaItem } from '../../domain/types';
import type { Album } from '../../services/MediaLibrary';
import { getErrorCode, type ServiceErrorCode } from '../../services/ServiceError';
import { useServices } from '../../store/hooks';
import { spacing } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { describeError } from '../common/errorMessages';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';
import { Thumbnail } from '../media/Thumbnail';

/** Enough to fill the widest sheet. A narrower one crops the strip. */
const PREVIEW_COUNT = 7;
const PREVIEW_SIZE = 72;

export interface AddItemsSheetProps {
  album: Pick<Album, 'albumId' | 'title'>;
  items: MediaItem[];
  onClosed: () => void;
}

/** Offers to add the workout's matched items to its album. It opens when it mounts. */
export function AddItemsSheet({ album, items, onClosed }: AddItemsSheetProps): ReactElement {
  const { mediaLibrary, haptics } = useServices();
  const showToast = useToast();
  const [status, setStatus] = useState<'offered' | 'adding' | 'closing'>('offered');
  const [errorCode, setErrorCode] = useState<ServiceErrorCode | null>(null);
  const countText = formatMediaCount(items);

  const addItems = async (): Promise<void> => {
    setStatus('adding');
    setErrorCode(null);
    try {
      const assetIds = items.map(item => item.assetId);
      await mediaLibrary.addToAlbum(album.albumId, assetIds);
      haptics.trigger('success');
      showToast({ tone: 'success', message: `Added ${countText} to the album.` });
      setStatus('closing');
    } catch (error) {
      setErrorCode(getErrorCode(error));
      setStatus('offered');
    }
  };

  return (
    <Sheet
      isOpen={status !== 'closing'}
      title={`Add ${countText}?`}
      message={`“${album.title}” is linked. What you shot during this workout can go in it too.`}
      isDismissible={status !== 'adding'}
      onClosed={onClosed}
      actions={
        <>
          <Button label="Add to album" isBusy={status === 'adding'} onPress={addItems} />
          <Button
            label="Not now"
            variant="quiet"
            isDisabled={status === 'adding'}
            onPress={() => setStatus('closing')}
          />
        </>
      }
    >
      <View style={styles.previews}>
        {items.slice(0, PREVIEW_COUNT).map(({ assetId, type }) => (
          <Thumbnail
            key={assetId}
            assetId={assetId}
            size={PREVIEW_SIZE}
            isVideo={type === 'video'}
          />
        ))}
      </View>
      {errorCode && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Couldn’t add to the album"
          message={describeError(errorCode)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', gap: spacing.sm, overflow: 'hidden' },
});

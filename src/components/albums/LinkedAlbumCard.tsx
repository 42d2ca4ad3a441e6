import FolderCheck from 'lucide-react-native/icons/folder-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unlinkAlbum, type AlbumLink } from '../../store/albums/albumLinks';
import { useAppDispatch } from '../../store/hooks';
import { colors, withOpacity } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { useFailureToast, useToast } from '../common/ToastProvider';

export interface LinkedAlbumCardProps {
  link: AlbumLink;
  /** Absent when the album cannot take the workout's items, or the workout has none. */
  onAddItems?: () => void;
}

export function LinkedAlbumCard({ link, onAddItems }: LinkedAlbumCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const removeLink = async (): Promise<void> => {
    await dispatch(unlinkAlbum(link.workoutId));
    showToast({ tone: 'success', message: 'Unlinked. The album and its photos are untouched.' });
  };
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={FolderCheck} />
        <View style={styles.text}>
          <AppText variant="heading">{link.albumTitle}</AppText>
          <AppText variant="caption" color={colors.body}>
            {link.hasBeenListed
              ? 'This workout’s overlays are saved here.'
              : 'It appears in your gallery with the first overlay you save.'}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {onAddItems && (
          <Button
            label="Add photos"
            onPress={onAddItems}
            icon={ImagePlus}
            size="pill"
            style={styles.action}
          />
        )}
        <Button
          label="Unlink"
          variant="secondary"
          size="pill"
          style={styles.action}
          onPress={() => reportFailure(removeLink(), 'Couldn’t unlink the album. Try again.')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderColor: withOpacity(colors.action, 0.3),
    backgroundColor: withOpacity(colors.action, 0.08),
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

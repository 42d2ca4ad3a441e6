import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/format/text';
import type { Album } from '../../services/MediaLibrary';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { CheckCircle } from '../common/CheckCircle';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { Thumbnail } from '../media/Thumbnail';

const COVER_SIZE = 56;

export interface AlbumRowProps {
  album: Album;
  isLinked: boolean;
  onPress: () => void;
}

export function AlbumRow({ album, isLinked, onPress }: AlbumRowProps): ReactElement {
  const countText = album.itemCount === 0 ? 'Empty' : formatCount(album.itemCount, 'item');
  return (
    <Touchable
      role="radio"
      aria-label={`${album.title}, ${countText}`}
      aria-checked={isLinked}
      onPress={onPress}
      style={[cardStyles.card, styles.row, isLinked && styles.linked]}
    >
      {album.coverAssetId === null ? (
        <IconTile icon={Images} color={colors.info} size={COVER_SIZE} />
      ) : (
        <Thumbnail assetId={album.coverAssetId} size={COVER_SIZE} />
      )}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {album.title}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          {countText}
        </AppText>
      </View>
      <CheckCircle isChecked={isLinked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...cardStyles.listRow, padding: spacing.sm, paddingRight: spacing.lg },
  linked: { borderColor: colors.action },
  text: { flex: 1, gap: spacing.xxs },
});

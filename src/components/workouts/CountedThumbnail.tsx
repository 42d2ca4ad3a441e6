import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/format/quantities';
import type { MediaTally } from '../../domain/workouts/mediaTally';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../media/Thumbnail';

const THUMBNAIL_SIZE = 52;

export interface CountedThumbnailProps {
  tally: MediaTally;
}

export function CountedThumbnail({ tally }: CountedThumbnailProps): ReactElement | null {
  if (tally.coverAssetId === null) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <Thumbnail assetId={tally.coverAssetId} size={THUMBNAIL_SIZE} />
      <View style={styles.count}>
        <AppText variant="micro" maxFontSizeMultiplier={1.3} numberOfLines={1} isCentered>
          {formatInteger(tally.items.length)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a column, Yoga would limit the count to the thumbnail's width.
  frame: { flexDirection: 'row' },
  count: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    minWidth: spacing.xxl,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/format/quantities';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../media/Thumbnail';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 40;

export interface ThumbnailStripProps {
  assetIds: string[];
  totalCount: number;
}

/** The first few items of a batch, and the number of the others. Decorative. */
export function ThumbnailStrip({ assetIds, totalCount }: ThumbnailStripProps): ReactElement {
  const shownIds = assetIds.slice(0, MAX_THUMBNAIL_COUNT);
  const otherCount = totalCount - shownIds.length;
  return (
    <View aria-hidden style={styles.strip}>
      {shownIds.map(assetId => (
        <Thumbnail key={assetId} assetId={assetId} size={THUMBNAIL_SIZE} />
      ))}
      {otherCount > 0 && (
        <View style={styles.more}>
          <AppText variant="captionStrong" color={colors.body} maxFontSizeMultiplier={1.2}>
            +{formatInteger(otherCount)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  more: {
    minWidth: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.control,
  },
});

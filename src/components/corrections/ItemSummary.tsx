import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCoordinate, formatItemName } from '../../domain/format/text';
import type { Coordinate, MediaType } from '../../domain/types';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { Thumbnail } from '../media/Thumbnail';

const THUMBNAIL_SIZE = 54;

export interface ColoredText {
  text: string;
  color?: string;
}

export interface ItemDescription {
  tags: ColoredText[];
  lines: ColoredText[];
}

export interface ItemSummaryProps extends ItemDescription {
  assetId: string;
  type: MediaType;
  time: string;
}

/** "Now: 43.1712, −4.8231". */
export function createLocationLine(label: string, location: Coordinate | null): ColoredText {
  return { text: `${label}: ${location ? formatCoordinate(location) : 'no location'}` };
}

export function formatItemLabel({ type, time, tags, lines }: ItemSummaryProps): string {
  return [formatItemName(type, time), ...[...tags, ...lines].map(({ text }) => text)].join(', ');
}

/** The thumbnail and text of a review or history row. Its parent is a flex row. */
export function ItemSummary({ assetId, type, time, tags, lines }: ItemSummaryProps): ReactElement {
  return (
    <>
      <Thumbnail assetId={assetId} size={THUMBNAIL_SIZE} isVideo={type === 'video'} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="label" style={styles.time}>
            {time}
          </AppText>
          {tags.map(({ text, color }, index) => (
            <Tag key={index} label={text} color={color} />
          ))}
        </View>
        {lines.map(({ text, color = colors.muted }, index) => (
          <AppText key={index} variant="caption" color={color}>
            {text}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xxs,
  },
  time: { flexGrow: 1 },
});

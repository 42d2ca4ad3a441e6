import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/types';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { Thumbnail } from '../media/Thumbnail';

const THUMBNAIL_SIZE = 48;
const BORDER_WIDTH = 3;
const POINTER_SIZE = 12;
const FRAME_SIZE = THUMBNAIL_SIZE + 2 * BORDER_WIDTH;

/** Includes a gap below the pointer for the dot that marks the position. */
export const PHOTO_PIN_SIZE: Size = { width: FRAME_SIZE, height: FRAME_SIZE + 16 };

export interface PhotoPinProps {
  assetId: string;
  onLoad: () => void;
}

export function PhotoPin({ assetId, onLoad }: PhotoPinProps): ReactElement {
  return (
    <View style={PHOTO_PIN_SIZE}>
      <View style={styles.pointer} />
      <View style={styles.frame}>
        <Thumbnail assetId={assetId} size={THUMBNAIL_SIZE} onLoad={onLoad} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: BORDER_WIDTH,
    borderRadius: radii.input + BORDER_WIDTH,
    backgroundColor: colors.title,
  },
  pointer: {
    position: 'absolute',
    top: FRAME_SIZE - POINTER_SIZE / 2 - 2,
    left: (FRAME_SIZE - POINTER_SIZE) / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    backgroundColor: colors.title,
    transform: [{ rotate: '45deg' }],
  },
});

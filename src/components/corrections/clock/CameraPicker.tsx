import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeClockOffset, formatCameraName } from '../../../domain/corrections/descriptions';
import type { Camera } from '../../../domain/corrections/cameraClock';
import { formatMediaCount } from '../../../domain/format/text';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { CheckCircle } from '../../common/CheckCircle';
import { ListGroup } from '../../common/ListGroup';
import { Touchable } from '../../common/Touchable';
import { Thumbnail } from '../../media/Thumbnail';
import type { ClockDraft } from './useClockDraft';

const THUMBNAIL_SIZE = 40;

export interface CameraPickerProps {
  cameras: Camera[];
  draft: ClockDraft;
}

export function CameraPicker({ cameras, draft }: CameraPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Camera">
      <ListGroup>
        {cameras.map(camera => {
          const offsetS = draft.getOffsetS(camera);
          const details = [
            formatMediaCount(camera.entries.map(entry => entry.item)),
            offsetS !== 0 && describeClockOffset(offsetS),
          ];
          return (
            <Touchable
              key={camera.cameraKey}
              role="radio"
              aria-checked={camera === draft.camera}
              onPress={() => draft.selectCamera(camera)}
              style={styles.row}
            >
              <Thumbnail assetId={camera.entries[0].item.assetId} size={THUMBNAIL_SIZE} />
              <View style={styles.text}>
                <AppText variant="label">{formatCameraName(camera.cameraKey)}</AppText>
                <AppText variant="caption" color={colors.muted}>
                  {details.filter(Boolean).join(' · ')}
                </AppText>
              </View>
              <CheckCircle isChecked={camera === draft.camera} />
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_CORNER_RADII, MAP_SIZE } from '../../../domain/overlay/mapMetrics';
import { OVERLAY_SHAPES, type OverlayShape } from '../../../domain/overlay/prefs';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { OptionRow, OptionTile } from './OptionTile';
import type { ControlsProps } from './types';

const SHAPE_ICON_SIZE = 28;
/** Makes the rounded shape distinct at icon size. */
const ICON_RADIUS_BOOST = 1.8;

const SHAPE_LABELS: Record<OverlayShape, string> = {
  rectangle: 'Rectangle',
  rounded: 'Rounded',
  circle: 'Circle',
};

const CORNERS = [
  { label: 'Top left', xPct: 0, yPct: 0 },
  { label: 'Top right', xPct: 100, yPct: 0 },
  { label: 'Bottom left', xPct: 0, yPct: 100 },
  { label: 'Bottom right', xPct: 100, yPct: 100 },
];

export function ShapeControls({ prefs, onChange }: ControlsProps): ReactElement {
  return (
    <>
      <OptionRow label="Map shape">
        {OVERLAY_SHAPES.map(shape => (
          <OptionTile
            key={shape}
            label={SHAPE_LABELS[shape]}
            isSelected={shape === prefs.shape}
            onSelect={() => onChange({ shape })}
          >
            <View style={[styles.shape, { borderRadius: getIconRadius(shape) }]} />
          </OptionTile>
        ))}
      </OptionRow>
      <OptionRow label="Position">
        {CORNERS.map(({ label, xPct, yPct }) => (
          <OptionTile
            key={label}
            label={label}
            isLabelShown={false}
            isSelected={xPct === prefs.xPct && yPct === prefs.yPct}
            onSelect={() => onChange({ xPct, yPct })}
          >
            <View style={[styles.frame, xPct > 0 && styles.right, yPct > 0 && styles.bottom]}>
              <View style={styles.corner} />
            </View>
          </OptionTile>
        ))}
      </OptionRow>
      <AppText variant="caption" color={colors.muted} isCentered>
        Pick a corner, or drag and pinch on the picture.
      </AppText>
    </>
  );
}

function getIconRadius(shape: OverlayShape): number {
  return (MAP_CORNER_RADII[shape] / MAP_SIZE) * SHAPE_ICON_SIZE * ICON_RADIUS_BOOST;
}

const styles = StyleSheet.create({
  shape: {
    width: SHAPE_ICON_SIZE,
    height: SHAPE_ICON_SIZE,
    borderWidth: 2,
    borderColor: colors.title,
  },
  frame: {
    width: 38,
    height: 28,
    padding: spacing.xxs,
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: spacing.xs,
  },
  right: { alignItems: 'flex-end' },
  bottom: { justifyContent: 'flex-end' },
  corner: { width: 11, height: 11, borderRadius: spacing.xxs, backgroundColor: colors.action },
});

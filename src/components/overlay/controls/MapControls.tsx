import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_SIZE_PCT,
  MIN_SIZE_PCT,
  OVERLAY_STYLES,
  type OverlayStyle,
} from '../../../domain/overlay/prefs';
import { useServices } from '../../../store/hooks';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppSlider } from '../../common/AppSlider';
import { AppText } from '../../common/AppText';
import { SegmentedControl } from '../../common/SegmentedControl';
import { OptionRow, OptionTile } from './OptionTile';
import { StyleSwatch } from './StyleSwatch';
import type { ControlsProps } from './types';

const MODE_OPTIONS = [
  { value: 'fullRoute', label: 'Full Route' },
  { value: 'followMe', label: 'Follow Me' },
] as const;

const STYLE_LABELS: Record<OverlayStyle, string> = {
  standard: 'Standard',
  satellite: 'Satellite',
  muted: 'Muted',
  routeOnly: 'Route only',
};

export function MapControls({ prefs, onChange, track }: ControlsProps): ReactElement {
  const { isOverlayBaseMapEnabled } = useServices().config;
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Map mode"
        options={MODE_OPTIONS}
        value={prefs.mode}
        onChange={mode => onChange({ mode })}
      />
      {isOverlayBaseMapEnabled && (
        <OptionRow label="Map style">
          {OVERLAY_STYLES.map(style => (
            <OptionTile
              key={style}
              label={STYLE_LABELS[style]}
              isSelected={style === prefs.style}
              onSelect={() => onChange({ style })}
            >
              <StyleSwatch mapStyle={style} track={track} />
            </OptionTile>
          ))}
        </OptionRow>
      )}
      <View style={styles.sizeRow}>
        <AppText aria-hidden variant="eyebrow" color={colors.muted}>
          Size
        </AppText>
        <AppSlider
          accessibilityLabel="Overlay size"
          minimumValue={MIN_SIZE_PCT}
          maximumValue={MAX_SIZE_PCT}
          step={1}
          value={prefs.sizePct}
          onValueChange={sizePct => onChange({ sizePct: Math.round(sizePct) })}
          style={styles.slider}
        />
        <AppText variant="caption" color={colors.body} style={styles.sizeValue}>
          {`${prefs.sizePct}%`}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  sizeValue: { fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex(option => option.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: 220 }),
  }));
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, thumbPosition]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="captionStrong"
            color={option.value === value ? colors.title : colors.muted}
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: { flex: 1, borderRadius: radii.control - spacing.xs, backgroundColor: colors.control },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.xs },
});

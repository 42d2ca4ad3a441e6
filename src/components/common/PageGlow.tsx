import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { useSvgId } from './useSvgId';

const GLOW_SIZE = { width: 360, height: 280 };

/** The tint in a tab's top-left corner. Render it as the first child of `Screen`. */
export function PageGlow(): ReactElement {
  const gradientId = useSvgId();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...GLOW_SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx="0%" cy="0%" fx="0%" fy="0%" r="100%">
            <Stop offset="0" stopColor={colors.action} stopOpacity={0.18} />
            <Stop offset="0.55" stopColor={colors.action} stopOpacity={0.05} />
            <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...GLOW_SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

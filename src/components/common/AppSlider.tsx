import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';

export interface AppSliderProps extends Omit<SliderProps, 'ref'> {
  accessibilityLabel: string;
}

export function AppSlider({ style, ...sliderProps }: AppSliderProps): ReactElement {
  return (
    <Slider
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.title}
      tapToSeek
      {...sliderProps}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});

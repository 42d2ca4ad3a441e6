import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { IosSlider } from './IosSlider';

/** Without a `step`, Android has 128 positions, which are 84 s apart on a three-hour workout. */
const ANDROID_STEP_COUNT = 1000;

export interface AppSliderProps {
  accessibilityLabel: string;
  /** What a screen reader says in place of a percentage. */
  'aria-valuetext'?: string;
  value: number;
  minimumValue?: number;
  maximumValue: number;
  /** The slider is continuous without it. */
  step?: number;
  onValueChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function AppSlider({ minimumValue = 0, style, ...props }: AppSliderProps): ReactElement {
  const sliderProps = {
    ...props,
    minimumValue,
    minimumTrackTintColor: colors.action,
    maximumTrackTintColor: colors.outline,
    thumbTintColor: colors.title,
    style: [styles.slider, style],
  };
  switch (Platform.OS) {
    case 'ios':
      return <IosSlider {...sliderProps} />;
    case 'android':
      return (
        <Slider
          {...sliderProps}
          step={props.step ?? (props.maximumValue - minimumValue) / ANDROID_STEP_COUNT}
          // Only `View` converts the `aria-value` props.
          accessibilityValue={{ text: props['aria-valuetext'] }}
        />
      );
    default:
      return <Slider {...sliderProps} />;
  }
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});

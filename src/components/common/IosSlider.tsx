import Slider, { type SliderProps } from '@react-native-community/slider';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clampNumber } from '../../domain/math';

/** How long after the last movement `value` reaches the native slider again. */
const DRAG_SETTLE_MS = 250;
const VOICEOVER_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type IosSliderProps = Omit<SliderProps, 'ref'> &
  Required<Pick<SliderProps, 'value' | 'minimumValue' | 'maximumValue' | 'onValueChange'>>;

/**
 * The library's iOS view applies `value` during a drag, which pulls the thumb back to an outdated
 * position, and it hides its `UISlider` from VoiceOver. This component corrects both.
 */
export function IosSlider({
  accessibilityLabel,
  'aria-valuetext': valueText,
  style,
  ...sliderProps
}: IosSliderProps): ReactElement {
  const { value, minimumValue, maximumValue, step, onValueChange } = sliderProps;
  const range = maximumValue - minimumValue;
  const [valueBeforeDrag, setValueBeforeDrag] = useState<number | null>(null);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  // The library also reports the end of sliding when a drag begins, so a timer detects the end.
  const handleValueChange = (newValue: number): void => {
    setValueBeforeDrag(current => current ?? value);
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => setValueBeforeDrag(null), DRAG_SETTLE_MS);
    onValueChange(newValue);
  };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const newValue = value + direction * (step ?? range / VOICEOVER_STEP_COUNT);
    onValueChange(clampNumber(newValue, minimumValue, maximumValue));
  };

  return (
    <View
      accessible
      // `role="slider"` does not set the trait that enables the actions.
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText ?? `${Math.round((100 * (value - minimumValue)) / (range || 1))}%`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[style, styles.frame]}
    >
      <Slider
        {...sliderProps}
        tapToSeek
        value={valueBeforeDrag ?? value}
        onValueChange={handleValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});

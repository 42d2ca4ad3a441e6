import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { AppSlider } from '../AppSlider';

function ControlledSlider({ initialValue = 100 }) {
  const [value, setValue] = useState(initialValue);
  return (
    <AppSlider
      accessibilityLabel="Position"
      aria-valuetext={`${value} s`}
      value={value}
      maximumValue={10_000}
      onValueChange={setValue}
    />
  );
}

function getLibrarySlider() {
  return screen.UNSAFE_getByType(Slider);
}

function performAccessibilityAction(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  test('the native value does not change during a drag', () => {
    render(<ControlledSlider />);
    fireEvent(getLibrarySlider(), 'valueChange', 200);
    fireEvent(getLibrarySlider(), 'valueChange', 300);
    expect(getLibrarySlider().props.value).toBe(100);
  });

  test('the native value follows again after a drag', () => {
    render(<ControlledSlider />);
    fireEvent(getLibrarySlider(), 'valueChange', 200);
    act(() => jest.runAllTimers());
    expect(getLibrarySlider().props.value).toBe(200);
  });

  test('VoiceOver increments by a twentieth of the range', () => {
    render(<ControlledSlider />);
    performAccessibilityAction('increment');
    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '600 s' });
  });

  test('VoiceOver stops at the minimum', () => {
    render(<ControlledSlider />);
    performAccessibilityAction('decrement');
    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '0 s' });
  });
});

test('on Android a continuous slider has 1,000 steps', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<ControlledSlider />);
  expect(getLibrarySlider().props.step).toBe(10);
});

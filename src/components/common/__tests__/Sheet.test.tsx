import { act, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Sheet } from '../Sheet';

function swipeDown() {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  act(() =>
    fireGestureHandler(
      gesture,
      [0, 10, 900].map(translationY => ({ translationY })),
    ),
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderSheet() {
  const onClosed = jest.fn();
  const buildSheet = (props = {}) => <Sheet isOpen title="Saving" onClosed={onClosed} {...props} />;
  render(buildSheet());
  advanceTime(1000);
  return { onClosed, updateSheet: (props: object) => screen.rerender(buildSheet(props)) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a swipe dismisses the sheet', () => {
  const { onClosed } = renderSheet();
  swipeDown();
  advanceTime(1000);
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('a swipe does not dismiss a sheet that stopped being dismissible while open', async () => {
  const { onClosed, updateSheet } = renderSheet();
  updateSheet({ isDismissible: false });
  // The gesture handler adopts new callbacks in an immediate.
  await act(() => new Promise(resolve => setImmediate(resolve)));
  swipeDown();
  advanceTime(1000);
  expect(onClosed).not.toHaveBeenCalled();
});

test('on iOS, onClosed is not called in the frame that unmounts the modal', () => {
  const { onClosed, updateSheet } = renderSheet();
  updateSheet({ isOpen: false });
  while (screen.queryByText('Saving')) {
    advanceTime(16);
  }
  expect(onClosed).not.toHaveBeenCalled();
  advanceTime(1000);
  expect(onClosed).toHaveBeenCalledTimes(1);
});

import { act, renderHook } from '@testing-library/react-native';
import { useIsRowSettled } from '../useIsRowSettled';

jest.useFakeTimers();

test('a row settles only after it stops being recycled', () => {
  const { result, rerender } = renderHook(id => useIsRowSettled(id, true), { initialProps: 'a' });
  act(() => jest.advanceTimersByTime(100));
  rerender('b');
  act(() => jest.advanceTimersByTime(100));
  expect(result.current).toBe(false);
  act(() => jest.advanceTimersByTime(100));
  expect(result.current).toBe(true);
});

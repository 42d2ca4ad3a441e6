import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { ResourceCache } from '../ResourceCache';
import { useResource } from '../useResource';

const createCache = loadValue =>
  new ResourceCache({ loadValue, maxSize: 1, getSize: () => 1, concurrency: 1 });

test('a cached value renders the children once', async () => {
  const cache = createCache(async key => key);
  await cache.load('a');
  const Child = jest.fn(() => null);
  const Parent = () => <Child value={useResource(cache, 'a', 'immediate').value} />;

  render(<Parent />);
  await act(async () => {});

  expect(Child.mock.calls.map(([props]) => props.value)).toEqual(['a']);
});

test('a value outlasts its eviction', async () => {
  const cache = createCache(async key => key);
  await cache.load('a');
  const { result, rerender } = renderHook(() => useResource(cache, 'a', 'immediate'));

  await cache.load('b');
  rerender({});

  expect(result.current.value).toBe('a');
});

test('an invalidated value stays until its replacement has loaded', async () => {
  const cache = createCache(jest.fn().mockResolvedValueOnce('old').mockResolvedValueOnce('new'));
  await cache.load('a');
  const { result } = renderHook(() => useResource(cache, 'a', 'immediate'));

  act(() => cache.invalidate());

  expect(result.current.value).toBe('old');
  await waitFor(() => expect(result.current.value).toBe('new'));
});

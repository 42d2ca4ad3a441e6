import type { FakeServiceOptions } from '../dev/createFakeServices';
import { createDependencies, createStore } from '../src/store/createStore';
import { startApp, subscribeToDevice } from '../src/store/lifecycle';
import { createTestServices, type TestServices } from './createTestServices';

/** For tests with fake timers: a store that receives device events and has finished launching. */
export async function startTimedStore(
  options: FakeServiceOptions,
  prepare?: (services: TestServices) => void,
) {
  const services = createTestServices(options);
  prepare?.(services);
  const store = createStore(createDependencies(services));
  store.dispatch(subscribeToDevice());
  await store.dispatch(startApp());
  await advanceTime();
  return { store, ...services };
}

export function advanceTime(durationMs = 5000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

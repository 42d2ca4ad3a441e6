import type { FakeServiceOptions } from '../dev/createFakeServices';
import { createTestServices, type TestServices } from './createTestServices';
import { createDependencies, createStore } from '../src/store/createStore';
import { startApp, subscribeToDevice } from '../src/store/lifecycle';

/** Needs fake timers. Resolves once the launch has no work left. */
export async function startStore(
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

import { createDependencies, createStore } from '../src/store/createStore';
import { startApp } from '../src/store/lifecycle';
import { refreshEntitlement } from '../src/store/billing/entitlement';
import type { TestServices } from './createTestServices';

/** Launches a store without the UI. A second call with the same fakes is a restart. */
export async function startTestStore(services: TestServices) {
  const store = createStore(createDependencies(services));
  await store.dispatch(startApp());
  await store.dispatch(refreshEntitlement());
  return store;
}

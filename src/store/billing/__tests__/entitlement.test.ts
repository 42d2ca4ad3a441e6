import { startTimedStore } from '../../../../test/startTimedStore';
import { refreshEntitlement, selectIsPro } from '../entitlement';
import { purchaseOffer } from '../purchases';

/** Starts a refresh that holds the store's current answer until the returned function is called. */
async function startDelayedRefresh(services, store) {
  const entitlement = await services.billing.getEntitlement();
  let resolveAnswer;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveAnswer = resolve)));
  const refresh = store.dispatch(refreshEntitlement());
  return () => {
    resolveAnswer(entitlement);
    return refresh;
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('the stored entitlement applies while the store is unreachable', async () => {
  const { storage } = await startTimedStore({ ownedProducts: ['monthly'] });
  const storedValues = Object.fromEntries(storage.values);
  const { store } = await startTimedStore(
    { storedValues },
    ({ billing }) => (billing.mode = 'offline'),
  );
  expect(selectIsPro(store.getState())).toBe(true);
});

test('an answer requested before a purchase does not remove Pro', async () => {
  const { store, ...services } = await startTimedStore({});
  const finishRefresh = await startDelayedRefresh(services, store);
  const [offer] = await services.billing.getOffers();
  await store.dispatch(purchaseOffer(offer));
  await finishRefresh();
  expect(selectIsPro(store.getState())).toBe(true);
});

test('an answer that arrives after a later one is dropped', async () => {
  const { store, ...services } = await startTimedStore({ ownedProducts: ['monthly'] });
  const finishRefresh = await startDelayedRefresh(services, store);
  services.billing.expireSubscription();
  await store.dispatch(refreshEntitlement());
  await finishRefresh();
  expect(selectIsPro(store.getState())).toBe(false);
});

test('a purchase grants Pro even when it cannot be stored', async () => {
  const { store, ...services } = await startTimedStore({});
  services.storage.errors.setItem = 'storageFull';
  const [offer] = await services.billing.getOffers();
  await store.dispatch(purchaseOffer(offer));
  expect(selectIsPro(store.getState())).toBe(true);
});

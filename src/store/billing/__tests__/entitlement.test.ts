import { createTestServices } from '../../../../test/createTestServices';
import { startTestStore } from '../../../../test/startTestStore';
import { refreshEntitlement, selectIsPro } from '../entitlement';
import { purchaseOffer } from '../purchases';

/** Starts a refresh that holds the store's current answer until the returned function is called. */
async function startDelayedRefresh(services, dispatch) {
  const entitlement = await services.billing.getEntitlement();
  let resolveAnswer;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveAnswer = resolve)));
  const refresh = dispatch(refreshEntitlement());
  return () => {
    resolveAnswer(entitlement);
    return refresh;
  };
}

test('the stored entitlement applies while the store is unreachable', async () => {
  const services = createTestServices({ ownedProducts: ['monthly'] });
  await startTestStore(services);
  services.billing.mode = 'offline';
  expect(selectIsPro((await startTestStore(services)).getState())).toBe(true);
});

test('an answer requested before a purchase does not remove Pro', async () => {
  const services = createTestServices();
  const { dispatch, getState } = await startTestStore(services);
  const finishRefresh = await startDelayedRefresh(services, dispatch);
  const [offer] = await services.billing.getOffers();
  await dispatch(purchaseOffer(offer));
  await finishRefresh();
  expect(selectIsPro(getState())).toBe(true);
});

test('an answer that arrives after a later one is dropped', async () => {
  const services = createTestServices({ ownedProducts: ['monthly'] });
  const { dispatch, getState } = await startTestStore(services);
  const finishRefresh = await startDelayedRefresh(services, dispatch);
  services.billing.expireSubscription();
  await dispatch(refreshEntitlement());
  await finishRefresh();
  expect(selectIsPro(getState())).toBe(false);
});

test('a purchase grants Pro even when it cannot be stored', async () => {
  const services = createTestServices();
  const { dispatch, getState } = await startTestStore(services);
  services.storage.errors.setItem = 'storageFull';
  const [offer] = await services.billing.getOffers();
  await dispatch(purchaseOffer(offer));
  expect(selectIsPro(getState())).toBe(true);
});

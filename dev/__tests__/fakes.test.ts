import { buildPhoto, buildRouteA, buildVideo, buildWorkout } from '../../test/fixtures';
import { createFakeServices } from '../createFakeServices';

const LOCATION = { lat: 10.123456, lon: 20.654321 };

function createLibrary(platform, media = [buildPhoto()]) {
  return createFakeServices({ platform, media }).mediaLibrary;
}

describe('health source', () => {
  test('a denial on iOS looks like an empty store', async () => {
    const { healthSource } = createFakeServices({
      workouts: [buildWorkout()],
      healthPermission: 'denied',
    });
    expect((await healthSource.getStatus()).access).toBe('requested');
    expect((await healthSource.listWorkouts(null)).workouts).toEqual([]);
  });

  test('route consent on Android grants one read', async () => {
    const { healthSource } = createFakeServices({
      platform: 'android',
      workouts: [buildWorkout()],
      routes: { 'workout-a': buildRouteA() },
    });
    healthSource.isRouteConsentRequired = true;
    expect((await healthSource.requestRouteConsent('workout-a')).status).toBe('available');
    expect((await healthSource.getRoute('workout-a')).status).toBe('consentRequired');
  });

  test('a withheld route is absent until it is delivered', async () => {
    const { healthSource } = createFakeServices({
      workouts: [buildWorkout()],
      routes: { 'workout-a': buildRouteA() },
    });
    const deliverRoute = healthSource.withholdRoute('workout-a');
    expect((await healthSource.getRoute('workout-a')).status).toBe('none');
    deliverRoute();
    expect((await healthSource.getRoute('workout-a')).status).toBe('available');
  });
});

describe('media library', () => {
  test('Android refuses a write without a grant', async () => {
    const result = await createLibrary('android').writeLocation([
      { assetId: 'photo-1', ...LOCATION },
    ]);
    expect(result.failures).toEqual([
      { status: 'failed', assetId: 'photo-1', errorCode: 'permissionDenied' },
    ]);
  });

  test('Android rounds the location of a video to four decimals', async () => {
    const library = createLibrary('android', [buildVideo()]);
    await library.requestWriteAccess(['video-1']);
    await library.writeLocation([{ assetId: 'video-1', ...LOCATION }]);
    expect(library.locations.getLocation('video-1')).toEqual({ lat: 10.1235, lon: 20.6543 });
  });

  test('a snapshot restores the altitude that a write cleared', async () => {
    const library = createLibrary('ios', [buildPhoto({ lat: 1, lon: 2, altitudeM: 300 })]);
    const [reading] = await library.readLocations(['photo-1']);
    await library.writeLocation([{ assetId: 'photo-1', ...LOCATION }]);
    await library.restoreLocations([reading]);
    expect(library.locations.writes.map(write => write.altitudeM)).toEqual([null, 300]);
  });

  test('an interrupted write on Android leaves the next file needing recovery', async () => {
    const assetIds = ['a', 'b', 'c'];
    const library = createLibrary(
      'android',
      assetIds.map(assetId => buildPhoto({ assetId })),
    );
    library.locations.interruptAfterItemCount = 1;
    await library.requestWriteAccess(assetIds);
    library.writeLocation(assetIds.map(assetId => ({ assetId, ...LOCATION })));
    await new Promise(resolve => setImmediate(resolve));
    expect(library.locations.writes.map(write => write.assetId)).toEqual(['a']);
    expect(await library.listInterruptedWrites()).toEqual(['b']);
  });

  test('aborting a suspended download cancels it and leaves no file', async () => {
    const { mediaLibrary, fileStorage } = createFakeServices({
      media: [buildVideo({ isCloudOnly: true })],
    });
    const controller = new AbortController();
    mediaLibrary.suspendCalls('requestOriginal');
    const download = mediaLibrary.requestOriginal('video-1', {
      allowNetwork: true,
      signal: controller.signal,
      onProgress() {},
    });
    controller.abort();
    expect(await download).toEqual({ status: 'cancelled' });
    expect(fileStorage.files.size).toBe(0);
  });
});

describe('billing', () => {
  test('a lifetime purchase leaves the subscription active', async () => {
    const { billing } = createFakeServices({ ownedProducts: ['monthly'] });
    const offers = await billing.getOffers();
    const result = await billing.purchase(
      offers.find(offer => offer.productType === 'lifetime').productId,
    );
    expect(result.entitlement).toMatchObject({
      productType: 'lifetime',
      hasActiveSubscription: true,
    });
  });

  test('a pending purchase grants Pro only after approval', async () => {
    const { billing } = createFakeServices();
    billing.mode = 'pending';
    await billing.purchase((await billing.getOffers())[0].productId);
    expect((await billing.getEntitlement()).pro).toBe(false);
    billing.approvePendingPurchase();
    expect((await billing.getEntitlement()).pro).toBe(true);
  });
});

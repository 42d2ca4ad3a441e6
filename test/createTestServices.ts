import { createFakeServices, type FakeServiceOptions } from '../dev/createFakeServices';
import { FakeMapTileSource } from './mapTileSource.fake';
import { FakeMapView } from './mapView.fake';

export type TestServices = ReturnType<typeof createTestServices>;

/** A complete `AppServices` of fakes. */
export function createTestServices(options: FakeServiceOptions = {}) {
  const services = createFakeServices(options);
  return {
    ...services,
    mapTileSource: new FakeMapTileSource(services.fileStorage, services.networkMonitor),
    MapView: FakeMapView,
  };
}

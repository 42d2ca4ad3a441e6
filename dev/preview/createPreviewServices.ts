import type { AppServices } from '../../src/services/AppServices';
import { downloadFile, objectUrlRegistry, resolveSampleFiles } from '../browser/files';
import { renderPlan } from '../browser/renderPlan';
import { renderSvg } from '../browser/renderSvg';
import { createFakeServices, type FakeServices, type LibraryData } from '../createFakeServices';
import { createSampleMapView } from '../map/SampleMapView';
import { SampleMapTileSource } from '../map/SampleMapTileSource';
import { ONBOARDED_VALUES } from '../onboardedValues';
import { createSampleLibrary } from '../sample/createSampleLibrary';
import { applyScenario } from './applyScenario';
import { restoreDeviceState, type DeviceState } from './deviceState';
import type { Scenario } from './scenario';

const LARGE_WORKOUT_COUNT = 5000;

export type PreviewServices = FakeServices &
  Pick<AppServices, 'MapView'> & { mapTileSource: SampleMapTileSource };

declare global {
  interface Window {
    /** Set in the page that shows the app, for the panel, browser tests and the console. */
    fakes: PreviewServices;
  }
}

function createLibrary(scenario: Scenario): Partial<LibraryData> {
  const isLarge = scenario.library === 'large';
  return scenario.library === 'empty'
    ? {}
    : createSampleLibrary({
        platform: scenario.platform,
        workoutCount: scenario.workouts ?? (isLarge ? LARGE_WORKOUT_COUNT : undefined),
        isDense: isLarge,
        itemCount: scenario.items,
        pointCount: scenario.points,
        hasLongClip: scenario.clip === 'long',
        resolveFiles: resolveSampleFiles,
      });
}

export function createPreviewServices(
  scenario: Scenario,
  state: DeviceState | null,
): PreviewServices {
  const isOnboarded = scenario.onboarding === 'done';
  const services = createFakeServices({
    ...createLibrary(scenario),
    platform: scenario.platform,
    networkType: scenario.network,
    ownedProducts: scenario.pro === 'none' ? [] : [scenario.pro],
    locale:
      scenario.units === 'imperial'
        ? { unitSystem: 'imperial', firstWeekday: 0, uses24HourClock: false }
        : {},
    storedValues: isOnboarded ? ONBOARDED_VALUES : {},
    uriRegistry: objectUrlRegistry,
    renderSvg,
    renderPlan,
  });
  applyScenario(services, scenario, {
    health: isOnboarded || Boolean(state?.answeredPrompts.health),
    photos: isOnboarded || Boolean(state?.answeredPrompts.photos),
  });
  if (state) {
    restoreDeviceState(services, scenario, state);
  }
  services.shareService.shares.subscribe(downloadFile);

  const mapTileSource = new SampleMapTileSource(services.fileStorage, services.networkMonitor);
  mapTileSource.isConfigured = scenario.maps !== 'noKey';
  mapTileSource.errors.captureMap = scenario.maps === 'noTiles' ? 'timeout' : undefined;
  return { ...services, mapTileSource, MapView: createSampleMapView(mapTileSource) };
}

import type { FakeServices } from '../createFakeServices';
import type { HealthPermission } from '../healthSource.fake';
import type { Scenario } from './scenario';

const SLOW_CALL_MS = 1500;
const DOWNLOAD_DURATION_MS = 1200;
const SLOW_DOWNLOAD_DURATION_MS = 8000;
const LATE_ROUTE_DELAY_MS = 6000;
const LIMITED_SELECTION = [
  'showcase-hike/missing-1',
  'showcase-hike/wrong',
  'showcase-hike/correct',
  'city-run/photo-1',
];
const PICKER_SELECTION = [
  'showcase-hike/missing-2',
  'showcase-hike/local-video',
  'city-run/photo-2',
];
const FAILING_WRITES = ['showcase-hike/missing-2', 'showcase-hike/wrong', 'city-run/photo-2'];

/** Which permission prompts the user has already answered. */
export interface AnsweredPrompts {
  health: boolean;
  photos: boolean;
}

function applyHealthScenario(
  { healthSource }: FakeServices,
  { health, routes }: Scenario,
  wasAnswered: boolean,
): void {
  const providerStates: Partial<Record<Scenario['health'], HealthPermission>> = {
    unavailable: 'unavailable',
    updateRequired: 'providerUpdateRequired',
  };
  healthSource.promptAnswer = health === 'denied' ? 'denied' : 'granted';
  healthSource.permission =
    providerStates[health] ?? (wasAnswered ? healthSource.promptAnswer : 'notRequested');
  healthSource.isHistoryLimited = health === 'historyLimited';
  healthSource.isDeviceLocked = health === 'locked';
  healthSource.isRouteConsentRequired = routes === 'needConsent' || routes === 'consentDeclined';
  healthSource.isRouteConsentAccepted = routes !== 'consentDeclined';
  healthSource.errors = {
    listWorkouts: health === 'failing' ? 'unknown' : undefined,
    getRoute: routes === 'failing' ? 'unknown' : undefined,
  };
  if (routes === 'late') {
    setTimeout(healthSource.withholdRoute('showcase-hike'), LATE_ROUTE_DELAY_MS);
  }
}

function applyPhotosScenario(
  { mediaLibrary }: FakeServices,
  { photos }: Scenario,
  wasAnswered: boolean,
): void {
  mediaLibrary.promptAnswer = {
    access: photos === 'limited' || photos === 'denied' ? photos : 'full',
    canReadLocations: true,
  };
  mediaLibrary.assets.access = wasAnswered ? mediaLibrary.promptAnswer.access : 'notRequested';
  mediaLibrary.assets.canReadLocations = photos !== 'locationUnreadable';
  mediaLibrary.assets.selectedAssetIds = new Set(LIMITED_SELECTION);
  mediaLibrary.pickerAssetIds = PICKER_SELECTION;
  mediaLibrary.errors.listAssets = photos === 'failing' ? 'unknown' : undefined;
  mediaLibrary.errors.getThumbnail = photos === 'noThumbnails' ? 'notFound' : undefined;
}

function applyWritesScenario({ mediaLibrary }: FakeServices, { writes }: Scenario): void {
  const { locations } = mediaLibrary;
  locations.isWritePromptAccepted = writes !== 'declined';
  locations.interruptAfterItemCount = writes === 'interrupted' ? 1 : null;
  locations.writeDurationMs = writes === 'slow' ? SLOW_CALL_MS : 0;
  if (writes === 'partialFailure') {
    FAILING_WRITES.forEach(assetId => locations.writeErrors.set(assetId, 'unknown'));
  }
}

function applyExportsScenario(
  { mediaLibrary, overlayExporter }: FakeServices,
  { exports }: Scenario,
): void {
  mediaLibrary.downloadDurationMs =
    exports === 'slow' ? SLOW_DOWNLOAD_DURATION_MS : DOWNLOAD_DURATION_MS;
  mediaLibrary.errors.requestOriginal = exports === 'downloadFailure' ? 'timeout' : undefined;
  mediaLibrary.errors.saveOutput = exports === 'storageFull' ? 'storageFull' : undefined;
  overlayExporter.delayMs = exports === 'slow' ? 2 * SLOW_CALL_MS : 0;
  overlayExporter.errors.exportOverlay =
    exports === 'encoderFailure' ? 'encodingFailed' : undefined;
  overlayExporter.usesEncoderFallback = exports === 'encoderFallback';
}

function applyBillingScenario({ billing, networkMonitor }: FakeServices, scenario: Scenario): void {
  const updateMode = (): void => {
    billing.mode = networkMonitor.networkType === 'offline' ? 'offline' : scenario.billing;
  };
  updateMode();
  networkMonitor.subscribe(updateMode);
}

export function applyScenario(
  services: FakeServices,
  scenario: Scenario,
  answered: AnsweredPrompts,
): void {
  applyHealthScenario(services, scenario, answered.health);
  applyPhotosScenario(services, scenario, answered.photos);
  applyWritesScenario(services, scenario);
  applyExportsScenario(services, scenario);
  applyBillingScenario(services, scenario);
  for (const service of [services.healthSource, services.mediaLibrary]) {
    service.delayMs = scenario.latency === 'slow' ? SLOW_CALL_MS : 0;
    service.isRecordingCalls = scenario.library !== 'large';
  }
  services.storage.errors = {
    setItem: scenario.storage === 'full' ? 'storageFull' : undefined,
    getAllKeys: scenario.storage === 'unreadable' ? 'unknown' : undefined,
  };
}

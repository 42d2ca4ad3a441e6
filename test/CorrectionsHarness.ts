import type { FakeAsset } from '../dev/media/FakeAsset';
import type { FakePlatform } from '../dev/support/FakeService';
import type { CorrectionBatch } from '../src/domain/corrections/journal';
import {
  buildReviewItems,
  isSelectable,
  type SelectableItem,
} from '../src/domain/corrections/review';
import { applyClockOffsets } from '../src/domain/matching';
import { buildRouteTrack } from '../src/domain/route/track';
import { buildTimeline } from '../src/domain/timeline';
import { ServiceError } from '../src/services/ServiceError';
import { applyCorrections } from '../src/store/corrections/applyCorrections';
import {
  batchSummaryFormat,
  loadEntries,
  selectBatchSummaries,
} from '../src/store/corrections/journalRecords';
import { reconcileJournal } from '../src/store/corrections/reconciliation';
import { undoCorrections } from '../src/store/corrections/undoCorrections';
import { createDependencies, createStore, type AppStore } from '../src/store/createStore';
import { loadRecords } from '../src/store/persistence/records';
import { createTestServices, type TestServices } from './createTestServices';
import { buildRouteA, buildWorkout } from './fixtures';

const WORKOUT = buildWorkout();
const TRACK = buildRouteTrack(buildRouteA())!;

/** Strikes one call to the library or to storage, before or after the call takes effect. */
export interface Fault {
  kind: 'crashBefore' | 'crashAfter' | 'errorBefore' | 'errorAfter';
  callIndex: number;
}

export interface HarnessOptions {
  media: FakeAsset[];
  platform?: FakePlatform;
  writeChunkSize?: number;
}

/** The real store on fakes, without screens, for a hike on Route A. */
export class CorrectionsHarness {
  readonly services: TestServices;
  store: AppStore;
  private readonly media: FakeAsset[];
  private fault: Fault | null = null;
  private callCount = 0;

  constructor({ media, platform, writeChunkSize = 200 }: HarnessOptions) {
    this.media = media;
    this.services = createTestServices({ platform, media });
    this.services.mediaLibrary.capabilities.writeChunkSize = writeChunkSize;
    this.store = this.createProcess();
  }

  get locations() {
    return this.services.mediaLibrary.locations;
  }

  /** Starts a new process on the same library and stored data. */
  async launch() {
    this.store = this.createProcess();
    await this.store.dispatch(reconcileJournal());
  }

  reviewItems(assetIds = this.media.map(item => item.assetId), offsetS = 0): SelectableItem[] {
    const items = assetIds.map(id => this.services.mediaLibrary.assets.findStoredAsset(id)!);
    const shiftedItems = applyClockOffsets(items, [{ workoutId: WORKOUT.id, assetIds, offsetS }]);
    const entries = buildTimeline(WORKOUT, shiftedItems);
    return buildReviewItems(WORKOUT, TRACK, entries).filter(isSelectable);
  }

  apply(items = this.reviewItems()) {
    return this.store.dispatch(applyCorrections(WORKOUT, items));
  }

  undo(batch: CorrectionBatch, assetId?: string) {
    return this.store.dispatch(undoCorrections(batch, assetId));
  }

  /** Newest first. */
  async loadBatches() {
    await this.store.dispatch(loadRecords(batchSummaryFormat));
    return selectBatchSummaries(this.store.getState());
  }

  loadEntries(batch: CorrectionBatch) {
    return this.store.dispatch(loadEntries(batch.id));
  }

  /** Each item's whole stored location as text, by asset ID. */
  readLibrary(): Record<string, string> {
    return Object.fromEntries(
      this.media.map(({ assetId }) => {
        const { lat, lon, altitudeM } = this.services.mediaLibrary.assets.findStoredAsset(assetId)!;
        return [assetId, `${lat} ${lon} ${altitudeM ?? null}`];
      }),
    );
  }

  listKeys(prefix: string) {
    return [...this.services.storage.values.keys()].filter(key => key.startsWith(prefix));
  }

  /**
   * A crash is a call that never settles. A new process then replaces the old one, and has not yet
   * reconciled the journal. An injected error may reject `operation`; any other error is rethrown.
   */
  async runWithFault(fault: Fault | null, operation: () => Promise<unknown>) {
    this.fault = fault;
    this.callCount = 0;
    const completion = operation().then(
      () => 'ended',
      error => (error instanceof ServiceError ? 'ended' : Promise.reject(error)),
    );
    // The fakes have no latency, so a live operation ends before the next macrotask.
    const idle = new Promise(resolve => setImmediate(resolve, 'crashed'));
    const result = await Promise.race([completion, idle]);
    this.fault = null;
    if (result === 'crashed') {
      this.store = this.createProcess();
    }
  }

  private createProcess() {
    const { mediaLibrary, storage } = this.services;
    this.locations.grantedAssetIds.clear();
    return createStore(
      createDependencies({
        ...this.services,
        mediaLibrary: this.injectFaults(mediaLibrary),
        storage: this.injectFaults(storage),
      }),
    );
  }

  private injectFaults<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, key) => {
        const member = Reflect.get(target, key);
        return typeof member === 'function'
          ? (...args: unknown[]) => this.runCall(() => member.apply(target, args))
          : member;
      },
    });
  }

  private async runCall(call: () => Promise<unknown>) {
    const kind = this.fault?.callIndex === this.callCount++ ? this.fault.kind : null;
    if (kind === null) {
      return call();
    }
    if (kind.endsWith('After')) {
      await call();
    }
    if (kind.startsWith('error')) {
      throw new ServiceError('unknown', `Injected fault ${kind}`);
    }
    return new Promise(() => {});
  }
}

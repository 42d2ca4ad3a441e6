import fc from 'fast-check';
import { buildPhoto, buildVideo, toIsoTime } from '../../../../test/fixtures';
import { CorrectionsHarness, type Fault } from '../../../../test/CorrectionsHarness';

const SEQUENCE_COUNT = 1000;
const MEDIA = [
  buildPhoto({ assetId: 'unlocated' }),
  buildPhoto({ assetId: 'far', lat: 11, lon: 21, altitudeM: 812 }),
  buildPhoto({ assetId: 'within-rounding', lat: 10.01804, lon: 20, altitudeM: 590 }),
  buildPhoto({ assetId: 'zero', lat: 0, lon: 0 }),
  buildVideo({ assetId: 'rounded-video', captureTime: toIsoTime('09:00:03') }),
];
const ASSET_IDS = MEDIA.map(item => item.assetId);

const assetIdArbitrary = fc.constantFrom(...ASSET_IDS);

/** `callIndex` counts calls to the library and to storage, so it reaches every await point. */
const faultArbitrary = fc.option<Fault>(
  fc.record({
    kind: fc.constantFrom('crashBefore', 'crashAfter', 'errorBefore', 'errorAfter'),
    callIndex: fc.nat(30),
  }),
  { freq: 2 },
);

const conditionsArbitrary = fc.record({
  fault: faultArbitrary,
  failingAssetIds: fc.subarray(ASSET_IDS, { maxLength: 1 }),
  isPromptAccepted: fc.nat(9).map(value => value < 9),
  interruptAfterItemCount: fc.nat(24).map(value => (value < 3 ? value : null)),
});

const applyArbitrary = fc.record({
  type: fc.constant('apply' as const),
  assetIds: fc.subarray(ASSET_IDS, { minLength: 1 }),
  // Few values, so that batches often write the same coordinates as an earlier one.
  clockOffsetS: fc.constantFrom(0, 1, 600),
  editedAfterReview: fc
    .subarray(ASSET_IDS, { maxLength: 1 })
    .chain(ids => fc.constantFrom([], [], [], ids)),
  conditions: conditionsArbitrary,
});

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: applyArbitrary },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('undo' as const),
      batchIndex: fc.nat(5),
      assetId: fc.option(assetIdArbitrary, { nil: undefined, freq: 2 }),
      conditions: conditionsArbitrary,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('edit' as const), assetId: assetIdArbitrary }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('restart' as const), fault: faultArbitrary }),
  },
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Conditions = Extract<Step, { type: 'apply' }>['conditions'];

/** Runs steps on the real store, beside a model that knows nothing of the journal. */
class Simulation {
  /** The model: each item's original value, or its latest outside edit. */
  readonly baseline: Record<string, unknown>;
  private editCount = 0;

  constructor(readonly harness: CorrectionsHarness) {
    this.baseline = harness.readLibrary();
  }

  async runStep(step: Step) {
    const { harness } = this;
    if (step.type === 'edit') {
      this.editExternally(step.assetId);
    } else if (step.type === 'restart') {
      await harness.runWithFault(step.fault, () => harness.launch());
    } else if (step.type === 'apply') {
      const items = harness.reviewItems(step.assetIds, step.clockOffsetS);
      step.editedAfterReview.forEach(assetId => this.editExternally(assetId));
      const writableIds = step.assetIds.filter(id => !step.editedAfterReview.includes(id));
      await this.runWrite(writableIds, step.conditions, () => harness.apply(items));
    } else {
      const batches = await harness.loadBatches();
      const batch = batches[step.batchIndex % batches.length];
      if (batch) {
        const writableIds = (await harness.loadEntries(batch))
          .map(entry => entry.assetId)
          .filter(id => step.assetId === undefined || id === step.assetId);
        await this.runWrite(writableIds, step.conditions, () => harness.undo(batch, step.assetId));
      }
    }
  }

  /** Only `writableIds` may change. */
  private async runWrite(
    writableIds: string[],
    conditions: Conditions,
    write: () => Promise<unknown>,
  ) {
    const { locations } = this.harness;
    const before = this.harness.readLibrary();
    conditions.failingAssetIds.forEach(assetId => locations.writeErrors.set(assetId, 'unknown'));
    locations.isWritePromptAccepted = conditions.isPromptAccepted;
    locations.interruptAfterItemCount = conditions.interruptAfterItemCount;
    await this.harness.runWithFault(conditions.fault, write);
    locations.writeErrors.clear();
    locations.isWritePromptAccepted = true;
    locations.interruptAfterItemCount = null;

    const after = this.harness.readLibrary();
    const changedIds = ASSET_IDS.filter(id => after[id] !== before[id]);
    expect(writableIds).toEqual(expect.arrayContaining(changedIds));
  }

  private editExternally(assetId: string) {
    this.editCount += 1;
    this.harness.locations.editExternally(assetId, { lat: -this.editCount, lon: -60 });
    this.baseline[assetId] = this.harness.readLibrary()[assetId];
  }
}

test('no unselected item changes, and undoing everything restores each location that was not edited elsewhere', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('ios' as const, 'android' as const),
    fc.array(stepArbitrary, { minLength: 2, maxLength: 10, size: 'max' }),
    async (platform, steps) => {
      const harness = new CorrectionsHarness({ platform, media: MEDIA, writeChunkSize: 2 });
      const simulation = new Simulation(harness);
      for (const step of steps) {
        await simulation.runStep(step);
      }

      harness.locations.recoverInterruptedWrites();
      await harness.launch();
      for (const batch of await harness.loadBatches()) {
        await harness.undo(batch);
      }

      expect(harness.readLibrary()).toEqual(simulation.baseline);
      expect(harness.listKeys('pendingCorrections/')).toEqual([]);
    },
  );
  await fc.assert(property, { numRuns: SEQUENCE_COUNT });
});

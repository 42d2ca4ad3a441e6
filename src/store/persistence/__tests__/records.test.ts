import * as v from 'valibot';
import { createTestServices } from '../../../../test/createTestServices';
import { createDependencies, createStore } from '../../createStore';
import { loadRecords, selectRecords, updateRecord } from '../records';
import { selectHasDamagedRecords } from '../recordsSlice';

const counterFormat = {
  name: 'counter',
  schema: v.object({ count: v.number(), note: v.optional(v.string()) }),
  migrations: [
    { description: 'Parse the text', migrate: text => Number(text) },
    { description: 'Wrap the number', migrate: count => ({ count }) },
  ],
};

const incrementCounter = () =>
  updateRecord(counterFormat, 'a', (current = { count: 0 }) => ({ count: current.count + 1 }));

function createCounterStore(storedText) {
  const services = createTestServices({
    storedValues: storedText ? { 'counter/a': storedText } : {},
  });
  const store = createStore(createDependencies(services));
  const getCounter = () => selectRecords(store.getState(), counterFormat).a;
  return { storage: services.storage, store, getCounter };
}

test('stores the format version with the data in one value', async () => {
  const { storage, store } = createCounterStore();
  await store.dispatch(incrementCounter());
  expect(storage.values.get('counter/a')).toBe('{"version":3,"data":{"count":1}}');
});

test.each([
  [1, '7'],
  [2, 7],
  [3, { count: 7 }],
])('migrates version %d to the current one', async (version, data) => {
  const { store, getCounter } = createCounterStore(JSON.stringify({ version, data }));
  await store.dispatch(loadRecords(counterFormat));
  expect(getCounter()).toEqual({ count: 7 });
});

test('loads more records than one SQL query can name', async () => {
  const { storage, store } = createCounterStore();
  for (let index = 0; index < 2000; index += 1) {
    storage.values.set(`counter/${index}`, '{"version":3,"data":{"count":7}}');
  }
  await store.dispatch(loadRecords(counterFormat));
  expect(Object.keys(selectRecords(store.getState(), counterFormat))).toHaveLength(2000);
});

test('an update loads the stored value first', async () => {
  const { store, getCounter } = createCounterStore('{"version":3,"data":{"count":7}}');
  await store.dispatch(incrementCounter());
  expect(getCounter()).toEqual({ count: 8 });
});

test('concurrent updates each see the one before', async () => {
  const { store, getCounter } = createCounterStore();
  await Promise.all([store.dispatch(incrementCounter()), store.dispatch(incrementCounter())]);
  expect(getCounter()).toEqual({ count: 2 });
});

test('an update that returns undefined deletes the record', async () => {
  const { storage, store } = createCounterStore('{"version":3,"data":{"count":7}}');
  await store.dispatch(updateRecord(counterFormat, 'a', () => undefined));
  expect(storage.values.has('counter/a')).toBe(false);
});

test('a failed write leaves the state unchanged', async () => {
  const { storage, store, getCounter } = createCounterStore('{"version":3,"data":{"count":7}}');
  storage.failingKeyPattern = /counter/;
  await expect(store.dispatch(incrementCounter())).rejects.toMatchObject({ code: 'storageFull' });
  expect(getCounter()).toEqual({ count: 7 });
});

test('refuses a value that Android could not read back', async () => {
  const { store } = createCounterStore();
  const update = updateRecord(counterFormat, 'a', () => ({ count: 1, note: 'x'.repeat(600_000) }));
  await expect(store.dispatch(update)).rejects.toMatchObject({ code: 'limitExceeded' });
});

test('a value from a later release is never overwritten', async () => {
  const storedText = '{"version":4,"data":{}}';
  const { storage, store } = createCounterStore(storedText);
  await expect(store.dispatch(incrementCounter())).rejects.toMatchObject({ code: 'unavailable' });
  expect(storage.values.get('counter/a')).toBe(storedText);
});

describe.each(['{"version":3,"da', '{"version":3,"data":{"count":"many"}}'])(
  'the unreadable value %s',
  storedText => {
    test('is kept under a backup key', async () => {
      const { storage, store } = createCounterStore(storedText);
      await store.dispatch(loadRecords(counterFormat));
      expect([...storage.values]).toEqual([
        [expect.stringMatching(/^backup\/\d+\/counter\/a$/), storedText],
      ]);
    });

    test('is reported', async () => {
      const { store } = createCounterStore(storedText);
      await store.dispatch(loadRecords(counterFormat));
      expect(selectHasDamagedRecords(store.getState())).toBe(true);
    });

    test('stays in place when its backup fails', async () => {
      const { storage, store } = createCounterStore(storedText);
      storage.failingKeyPattern = /^backup/;
      await expect(store.dispatch(incrementCounter())).rejects.toMatchObject({
        code: 'storageFull',
      });
      expect(storage.values.get('counter/a')).toBe(storedText);
    });
  },
);

import fc from 'fast-check';
import { splitIntoChunks } from '../../collections';
import { deduplicatePage } from '../duplicateWorkouts';
import { createWorkoutPayload } from './payloads';

const createRecord = (id, startMinute, endMinute, hasRoute = false) =>
  createWorkoutPayload({ id, startMs: startMinute * 60000, endMs: endMinute * 60000, hasRoute });

const listKeptIds = records => deduplicatePage(records, true).records.map(({ id }) => id);

it('keeps the copy that has a route', () => {
  expect(listKeptIds([createRecord('a', 1, 60), createRecord('b', 0, 61, true)])).toEqual(['b']);
});

it('keeps the same copy in either input order', () => {
  const records = [createRecord('b', 0, 60), createRecord('a', 0, 60)];

  expect(listKeptIds(records)).toEqual(listKeptIds([...records].reverse()));
});

it('keeps consecutive workouts that overlap briefly', () => {
  const records = [createRecord('run', 9, 60), createRecord('warm-up', 0, 10)];

  expect(listKeptIds(records)).toEqual(['run', 'warm-up']);
});

it('keeps a short workout inside a long one', () => {
  const records = [createRecord('swim', 5, 30), createRecord('triathlon', 0, 180)];

  expect(listKeptIds(records)).toEqual(['swim', 'triathlon']);
});

it('gives the same workouts for every page size', () => {
  const shapes = fc.array(fc.tuple(fc.nat(300), fc.integer({ min: 30, max: 60 }), fc.boolean()), {
    minLength: 1,
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(shapes, fc.integer({ min: 1, max: 8 }), (recordShapes, pageSize) => {
      const records = recordShapes
        .map(([start, duration, hasRoute], index) =>
          createRecord(`${index}`, start, start + duration, hasRoute),
        )
        .sort((first, second) => second.startMs - first.startMs);
      const pages = splitIntoChunks(records, pageSize);
      let deferredRecords = [];
      const pagedIds = pages.flatMap((page, index) => {
        const result = deduplicatePage([...deferredRecords, ...page], index === pages.length - 1);
        deferredRecords = result.deferredRecords;
        return result.records.map(({ id }) => id);
      });

      expect(pagedIds).toEqual(listKeptIds(records));
    }),
  );
});

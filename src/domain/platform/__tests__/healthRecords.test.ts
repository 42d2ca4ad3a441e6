import fc from 'fast-check';
import { getActivityType } from '../activityCodes';
import {
  convertHeartRate,
  convertRouteSamples,
  convertTotals,
  convertWorkout,
} from '../healthRecords';
import { buildPauseIntervals } from '../pauseIntervals';
import { createRoutePayload, createWorkoutPayload, getTimeMs } from './payloads';

const TOTALS = {
  distanceM: 10000,
  activeEnergyKcal: 600,
  totalEnergyKcal: 750,
  avgHr: 140,
  maxHr: 171,
};

describe('activity codes', () => {
  it('reads one code differently for each provider', () => {
    expect(getActivityType('appleHealth', 37)).toBe('running');
    expect(getActivityType('healthConnect', 37)).toBe('hiking');
  });

  it('maps a code from a later system version to other', () => {
    expect(getActivityType('appleHealth', 9999)).toBe('other');
  });
});

describe('pauses', () => {
  const workout = { startMs: 100, endMs: 900 };
  const createPause = timeMs => ({ timeMs, isPause: true });
  const createResume = timeMs => ({ timeMs, isPause: false });

  it('ignores repeated events', () => {
    const events = [createPause(200), createPause(250), createResume(300), createResume(400)];

    expect(buildPauseIntervals(events, workout)).toEqual([{ startMs: 200, endMs: 300 }]);
  });

  it('ends a final pause at the end of the workout', () => {
    expect(buildPauseIntervals([createPause(800)], workout)).toEqual([
      { startMs: 800, endMs: 900 },
    ]);
  });

  it('returns sorted, disjoint intervals inside the workout for any events', () => {
    const event = fc.record({ timeMs: fc.integer({ min: 0, max: 1000 }), isPause: fc.boolean() });
    fc.assert(
      fc.property(fc.array(event), events => {
        const intervals = buildPauseIntervals(events, workout);
        const times = [100, ...intervals.flatMap(({ startMs, endMs }) => [startMs, endMs]), 900];

        expect(times).toEqual([...times].sort((first, second) => first - second));
      }),
    );
  });
});

describe('workouts', () => {
  const pauseEvents = [
    { timeMs: getTimeMs('08:30:00'), isPause: true },
    { timeMs: getTimeMs('08:40:00'), isPause: false },
  ];

  it('converts a Health Connect session, deriving its duration from the pauses', () => {
    expect(convertWorkout(createWorkoutPayload({ pauseEvents }), 'healthConnect')).toEqual({
      id: 'workout-1',
      activityType: 'running',
      start: '2025-06-01T08:00:00.000Z',
      end: '2025-06-01T10:00:00.000Z',
      durationS: 6600,
      distanceM: null,
      energyKcal: null,
      avgHr: null,
      maxHr: null,
      hasRoute: true,
      utcOffsetMinutes: 120,
      sourceName: 'Fitbit',
      pauses: [{ start: '2025-06-01T08:30:00.000Z', end: '2025-06-01T08:40:00.000Z' }],
    });
  });

  it('keeps the duration and totals of a HealthKit workout', () => {
    const payload = createWorkoutPayload({
      activityCode: 24,
      durationS: 6500,
      totals: TOTALS,
      pauseEvents,
    });

    expect(convertWorkout(payload, 'appleHealth')).toMatchObject({
      activityType: 'hiking',
      durationS: 6500,
      distanceM: 10000,
    });
  });
});

describe('totals', () => {
  it.each([
    [600, 600],
    [null, 750],
    [0, 750],
  ])('with active energy %p reports %p kcal', (activeEnergyKcal, expected) => {
    expect(convertTotals({ ...TOTALS, activeEnergyKcal }).energyKcal).toBe(expected);
  });

  it('treats a distance of 0 as missing', () => {
    expect(convertTotals({ ...TOTALS, distanceM: 0 }).distanceM).toBeNull();
  });
});

describe('route altitude', () => {
  it.each([
    ['appleHealth', -12, 3, -12],
    ['appleHealth', 0, -1, NaN],
    ['appleHealth', 0, 0, NaN],
    ['healthConnect', 310, null, 310],
    ['healthConnect', 310, 0, 310],
    ['healthConnect', null, null, NaN],
  ] as const)(
    'from %s at %p m with accuracy %p is %p',
    (provider, altitudeM, accuracyM, expected) => {
      const payload = createRoutePayload({
        altitudesM: [altitudeM],
        verticalAccuraciesM: [accuracyM],
      });

      expect(convertRouteSamples(payload, provider).altitudesM[0]).toBe(expected);
    },
  );
});

it('sorts heart-rate samples and drops readings of 0', () => {
  expect(convertHeartRate({ timesMs: [30, 20, 10], bpms: [130, 0, 110] })).toEqual([
    { timeMs: 10, bpm: 110 },
    { timeMs: 30, bpm: 130 },
  ]);
});

import fc from 'fast-check';
import { buildWorkout } from '../../../../test/fixtures';
import { createUnlock, createUnlockMatcher, getUnlockQuota, type Unlock } from '../unlocks';
import { getWeekKey } from '../weeks';

const MONDAY = 1;
const WEEK_14 = new Date('2025-04-02T12:00:00');
const WEEK_15 = new Date('2025-04-09T12:00:00');

function buildUnlock(overrides: Partial<Unlock> = {}): Unlock {
  return { ...createUnlock(buildWorkout(), 'free', '2025-W14', WEEK_14), ...overrides };
}

describe('getUnlockQuota', () => {
  test('counts the free unlocks of the current week', () => {
    expect(getUnlockQuota([buildUnlock()], WEEK_14, MONDAY).remainingCount).toBe(1);
  });

  test('resets in the next week', () => {
    expect(getUnlockQuota([buildUnlock(), buildUnlock()], WEEK_15, MONDAY)).toEqual({
      weekKey: '2025-W15',
      remainingCount: 2,
    });
  });

  test('ignores Pro unlocks', () => {
    const unlocks = [buildUnlock({ source: 'pro', weekKey: '2030-W01' })];
    expect(getUnlockQuota(unlocks, WEEK_14, MONDAY)).toEqual({
      weekKey: '2025-W14',
      remainingCount: 2,
    });
  });

  test('stays in the latest unlock’s week when the clock moves back', () => {
    expect(getUnlockQuota([buildUnlock({ weekKey: '2025-W15' })], WEEK_14, MONDAY)).toEqual({
      weekKey: '2025-W15',
      remainingCount: 1,
    });
  });

  test('no sequence of clock settings gives more than two unlocks per week visited', () => {
    const anyDate = fc.integer({ min: -20, max: 20 }).map(day => new Date(2027, 0, day));
    fc.assert(
      fc.property(fc.array(anyDate, { maxLength: 40 }), fc.nat(6), (dates, firstWeekday) => {
        const unlocks: Unlock[] = [];
        const forwardWeekKeys: string[] = [];
        for (const now of dates) {
          const { weekKey, remainingCount } = getUnlockQuota(unlocks, now, firstWeekday);
          if (remainingCount > 0) {
            unlocks.push(buildUnlock({ weekKey }));
          }
          if (forwardWeekKeys.every(key => key < getWeekKey(now, firstWeekday))) {
            forwardWeekKeys.push(getWeekKey(now, firstWeekday));
          }
        }
        expect(unlocks.length).toBeLessThanOrEqual(2 * forwardWeekKeys.length);
      }),
    );
  });
});

describe('createUnlockMatcher', () => {
  const isUnlocked = createUnlockMatcher([buildUnlock()]);

  test('matches an edited workout by its ID', () => {
    expect(isUnlocked(buildWorkout({ end: '2025-06-01T09:00:00Z' }))).toBe(true);
  });

  test('matches a re-imported workout by its start and end instants', () => {
    const range = { start: '2025-06-01T10:00:00+02:00', end: '2025-06-01T12:00:00+02:00' };
    expect(isUnlocked(buildWorkout({ id: 'reimported', ...range }))).toBe(true);
  });

  test('does not match another workout that overlaps', () => {
    expect(isUnlocked(buildWorkout({ id: 'other', end: '2025-06-01T09:00:00Z' }))).toBe(false);
  });

  test('does not match a Pro unlock', () => {
    expect(createUnlockMatcher([buildUnlock({ source: 'pro' })])(buildWorkout())).toBe(false);
  });
});

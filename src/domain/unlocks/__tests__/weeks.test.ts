import fc from 'fast-check';
import moment from 'moment';
import { getNextWeekStart, getWeekKey } from '../weeks';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

const anyDate = fc.date({ min: new Date(2000, 0), max: new Date(2100, 0), noInvalidDate: true });
const anyWeekday = fc.integer({ min: 0, max: 6 });

describe('getWeekKey', () => {
  test.each([
    ['a Sunday ends a Monday-first week', '2025-04-06T23:59:59', MONDAY, '2025-W14'],
    ['a Monday starts a Monday-first week', '2025-04-07T00:00:00', MONDAY, '2025-W15'],
    ['a Saturday ends a Sunday-first week', '2025-04-05T23:59:59', SUNDAY, '2025-W14'],
    ['a Sunday starts a Sunday-first week', '2025-04-06T00:00:00', SUNDAY, '2025-W15'],
    ['a Saturday starts a Saturday-first week', '2025-04-05T00:00:00', SATURDAY, '2025-W15'],
    ['late December can be in the next year', '2024-12-30T12:00:00', MONDAY, '2025-W01'],
    ['early January can be in the previous year', '2027-01-03T12:00:00', MONDAY, '2026-W53'],
    ['a Sunday-first week starts the year earlier', '2027-01-03T12:00:00', SUNDAY, '2027-W01'],
  ])('%s', (_name, localTime, firstWeekday, expectedKey) => {
    expect(getWeekKey(new Date(localTime), firstWeekday)).toBe(expectedKey);
  });

  test('keys sort in time order', () => {
    fc.assert(
      fc.property(anyDate, anyDate, anyWeekday, (a, b, firstWeekday) => {
        const [earlier, later] = a <= b ? [a, b] : [b, a];
        expect(getWeekKey(earlier, firstWeekday) <= getWeekKey(later, firstWeekday)).toBe(true);
      }),
    );
  });
});

describe('getNextWeekStart', () => {
  test('is the first weekday, within seven days', () => {
    fc.assert(
      fc.property(anyDate, anyWeekday, (date, firstWeekday) => {
        const start = getNextWeekStart(getWeekKey(date, firstWeekday), firstWeekday);
        expect(start.day()).toBe(firstWeekday);
        expect(start.isBetween(date, moment(date).add(7, 'days'), undefined, '(]')).toBe(true);
      }),
    );
  });

  test('is the instant at which the key changes', () => {
    fc.assert(
      fc.property(anyDate, anyWeekday, (date, firstWeekday) => {
        const weekKey = getWeekKey(date, firstWeekday);
        const startMs = getNextWeekStart(weekKey, firstWeekday).valueOf();
        expect(getWeekKey(new Date(startMs - 1), firstWeekday)).toBe(weekKey);
        expect(getWeekKey(new Date(startMs), firstWeekday)).not.toBe(weekKey);
      }),
    );
  });
});

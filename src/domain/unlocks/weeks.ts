import moment, { type Moment } from 'moment';

const WEEK_KEY_FORMAT = 'GGGG-[W]WW';
const MONDAY = 1;

/**
 * The ISO year-week, such as `2025-W14`, of the Monday in the local week that contains `date`. Keys
 * sort in time order. `firstWeekday` 0 is Sunday.
 */
export function getWeekKey(date: Date, firstWeekday: number): string {
  const weekStart = moment(date).subtract(countDaysBetween(firstWeekday, date.getDay()), 'days');
  return weekStart.add(countDaysBetween(firstWeekday, MONDAY), 'days').format(WEEK_KEY_FORMAT);
}

/** Local midnight on the first day after the week of `weekKey`. */
export function getNextWeekStart(weekKey: string, firstWeekday: number): Moment {
  const monday = moment(weekKey, WEEK_KEY_FORMAT, true);
  return monday.add(7 - countDaysBetween(firstWeekday, MONDAY), 'days').startOf('day');
}

function countDaysBetween(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + 7) % 7;
}

import type { EstimateReason } from '../../route/position';
import { describeClockOffset, describeEstimate } from '../descriptions';

test.each<[EstimateReason, string]>([
  [{ kind: 'accuracy', accuracyM: 80 }, 'Weak GPS here, accurate to about 262 ft'],
  [{ kind: 'gap', gapS: 372 }, 'No GPS for 6 min around this video'],
  [{ kind: 'gap', gapS: 3590 }, 'No GPS for 1 h around this video'],
  [{ kind: 'beforeRoute', gapS: 45 }, 'Taken 45 s before GPS started'],
  [{ kind: 'afterRoute', gapS: 600 }, 'Taken 10 min after GPS stopped'],
])('the estimate %j reads "%s"', (reason, expected) => {
  expect(describeEstimate(reason, 'video', 'imperial')).toBe(expected);
});

test.each([
  [0, 'On time'],
  [-3780, '1 h 3 min fast'],
  [3605, '1 h 5 s slow'],
])('an offset of %d s reads "%s"', (offsetS, expected) => {
  expect(describeClockOffset(offsetS)).toBe(expected);
});

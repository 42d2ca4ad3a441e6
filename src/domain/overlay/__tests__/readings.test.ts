import { buildHeartRateA, toIsoTime } from '../../../../test/fixtures';
import {
  READING_OPTIONS,
  START_MS,
  buildClip,
  buildOffsetPoint,
  layoutOverlay,
} from '../../../../test/overlayFixtures';
import { formatQuantity } from '../../format/quantities';
import type { OverlayClip } from '../clip';
import type { OverlayMetric } from '../prefs';
import { buildMetricSeries, type ReadingOptions } from '../readings';

function listValues(clip: OverlayClip, metric: OverlayMetric, options?: Partial<ReadingOptions>) {
  const [series] = buildMetricSeries(clip, [metric], { ...READING_OPTIONS, ...options });
  return series.values.map(({ quantity }) => formatQuantity(quantity));
}

function buildLeg(startS: number, startM: number, secondsPerKm = 300) {
  return Array.from({ length: 301 }, (_, s) =>
    buildOffsetPoint(startS + s, startM + (s * 1000) / secondsPerKm),
  );
}

describe('field case 7: travel during a pause', () => {
  const buildPausedClip = (elapsedS: number, durationS = 0) =>
    buildClip({
      points: [...buildLeg(0, 0), ...buildLeg(3900, 5000)],
      workout: {
        activityType: 'running',
        end: toIsoTime('09:10:00'),
        distanceM: 2000,
        pauses: [{ start: toIsoTime('08:05:00'), end: toIsoTime('09:05:00') }],
      },
      elapsedS,
      durationS,
    });

  it('shows 1 km throughout the pause', () => {
    expect(listValues(buildPausedClip(300, 3600), 'distance')).toEqual(['1.00 km']);
  });

  it('holds the duration throughout the pause', () => {
    expect(listValues(buildPausedClip(300, 3600), 'duration')).toEqual(['5:00']);
  });

  it('leaves the paused travel out of the pace after resuming', () => {
    expect(listValues(buildPausedClip(3898, 6), 'speed')).toEqual(['—', '5:00 /km']);
  });

  it.each(['fullRoute', 'followMe'] as const)('dashes the gap in %s', mode => {
    const { mapLayers } = layoutOverlay(buildPausedClip(2000), { mode });

    expect(mapLayers.find(layer => layer.id === 'route-0')?.content).toMatchObject({
      gaps: [[expect.anything(), expect.anything()]],
    });
  });
});

describe('field case 13: pace while stopped', () => {
  const jitter = Array.from({ length: 60 }, (_, s) =>
    buildOffsetPoint(301 + s, 1000 + (s % 2 === 0 ? 0.3 : -0.3)),
  );
  const buildStoppedClip = (elapsedS: number, durationS = 0) =>
    buildClip({
      points: [...buildLeg(0, 0), ...jitter],
      workout: { activityType: 'running' },
      elapsedS,
      durationS,
    });

  it('shows the pace while moving', () => {
    expect(listValues(buildStoppedClip(200), 'speed')).toEqual(['5:00 /km']);
  });

  it('shows no pace 30 s into the stop', () => {
    expect(listValues(buildStoppedClip(330, 5), 'speed')).toEqual(['—']);
  });

  it('keeps the duration running during the stop', () => {
    expect(listValues(buildStoppedClip(330, 2), 'duration')).toEqual(['5:30', '5:31', '5:32']);
  });

  it('rounds 299.6 s/km to 5:00', () => {
    const clip = buildClip({ points: buildLeg(0, 0, 299.6), elapsedS: 100 });

    expect(listValues(clip, 'speed')).toEqual(['5:00 /km']);
  });
});

describe('buildMetricSeries', () => {
  it('scales the distance to the recorded total', () => {
    expect(listValues(buildClip({ workout: { distanceM: 10_000 } }), 'distance')).toEqual([
      '2.50 km',
    ]);
  });

  it('follows the unit system', () => {
    expect(listValues(buildClip(), 'elevation', { unitSystem: 'imperial' })).toEqual(['1,936 ft']);
  });

  it('shows the heart rate at the capture time', () => {
    expect(listValues(buildClip(), 'heartRate', { heartRates: buildHeartRateA() })).toEqual([
      '115 bpm',
    ]);
  });

  it('drops a heart rate once it is over 30 s old', () => {
    const heartRates = [{ timeMs: START_MS + 1_771_000, bpm: 140 }];

    expect(listValues(buildClip({ durationS: 2 }), 'heartRate', { heartRates })).toEqual([
      '140 bpm',
      '—',
    ]);
  });

  it('shows the workout’s total energy', () => {
    expect(listValues(buildClip({ durationS: 60 }), 'energy')).toEqual(['640 kcal']);
  });

  it('shows the clock in the workout’s offset', () => {
    const clip = buildClip({ workout: { utcOffsetMinutes: 330 }, durationS: 60 });

    expect(listValues(clip, 'clock', { uses24HourClock: false })).toEqual(['2:00 PM', '2:01 PM']);
  });

  it.each([
    [-60, '0:00'],
    [7260, '2:00:00'],
  ])('clamps the duration to the workout at %d s', (elapsedS, expected) => {
    expect(listValues(buildClip({ elapsedS }), 'duration')).toEqual([expected]);
  });

  it('shows no pace for a one-point route', () => {
    const clip = buildClip({ points: [buildOffsetPoint(0, 0)], elapsedS: 0 });

    expect(listValues(clip, 'speed')).toEqual(['—']);
  });
});

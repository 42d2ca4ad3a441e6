import { computeDistanceM } from '../../src/domain/geo';
import { projectToWorld } from '../../src/domain/mercator';
import { interpolatePosition } from '../../src/domain/route/position';
import { buildTrackFromSamples } from '../../src/domain/route/track';
import { createFakeServices } from '../createFakeServices';
import { getTerrainHeight, WATER_LEVEL } from '../map/terrain';
import { getCoursePosition } from '../sample/courseProfile';
import { COURSES } from '../sample/courses';
import { createSampleLibrary } from '../sample/createSampleLibrary';

const ALL_TIME = { start: '2000-01-01T00:00:00Z', end: '2100-01-01T00:00:00Z' };

const library = createSampleLibrary();
const { healthSource, mediaLibrary } = createFakeServices(library);

async function readTrack(workoutId, source = healthSource) {
  return buildTrackFromSamples((await source.getRoute(workoutId)).samples);
}

test('each route is as long as its workout says', async () => {
  for (const workout of library.workouts.filter(({ hasRoute }) => hasRoute)) {
    const track = await readTrack(workout.id);
    expect(track.totalDistanceM / workout.distanceM).toBeCloseTo(1, 1);
  }
});

test('heart rate samples have the average and maximum of their workout', async () => {
  for (const workout of library.workouts.filter(({ avgHr }) => avgHr !== null)) {
    const rates = (await healthSource.getHeartRate(workout.id)).map(sample => sample.bpm);
    expect(Math.round(rates.reduce((sum, bpm) => sum + bpm) / rates.length)).toBe(workout.avgHr);
    expect(Math.max(...rates)).toBe(workout.maxHr);
    expect(Math.min(...rates)).toBeGreaterThan(45);
  }
});

test.each(Object.entries(COURSES))('course %s stays out of the lakes', (_name, course) => {
  const heights = Array.from({ length: 500 }, (_, index) => {
    const { x, y } = projectToWorld(getCoursePosition(course, index / 499));
    return getTerrainHeight(x, y);
  });
  expect(Math.min(...heights)).toBeGreaterThan(WATER_LEVEL);
});

test('a correct location is within 50 m of the route and a wrong one is not', async () => {
  const track = await readTrack('showcase-hike');
  const items = await mediaLibrary.getAssets(['showcase-hike/correct', 'showcase-hike/wrong']);
  const [correctM, wrongM] = items.map(item =>
    computeDistanceM(item, interpolatePosition(track, Date.parse(item.captureTime))),
  );
  expect(correctM).toBeLessThan(50);
  expect(wrongM).toBeGreaterThan(300);
});

test('pointCount sets the size of the showcase route', async () => {
  const services = createFakeServices(createSampleLibrary({ pointCount: 20_000 }));
  const track = await readTrack('showcase-hike', services.healthSource);
  expect(Math.abs(track.pointCount - 20_000)).toBeLessThan(10);
});

test('a dense library of 5,000 workouts has about 100,000 distinct items', async () => {
  const services = createFakeServices(createSampleLibrary({ workoutCount: 5000, isDense: true }));
  const summaries = await services.mediaLibrary.listAssets(ALL_TIME);
  expect(new Set(summaries.map(summary => summary.assetId)).size / 100_000).toBeCloseTo(1, 2);
});

test('workouts of a dense library never overlap', () => {
  const { workouts } = createSampleLibrary({ workoutCount: 5000, isDense: true });
  const sorted = [...workouts].sort((a, b) => a.start.localeCompare(b.start));
  expect(
    sorted.slice(1).filter((workout, index) => workout.start <= sorted[index].end),
  ).toHaveLength(0);
});

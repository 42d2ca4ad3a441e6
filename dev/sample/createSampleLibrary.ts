import type { LibraryData } from '../createFakeServices';
import type { FakeAlbum } from '../media/AlbumStore';
import { listFeaturedPlans, type ShowcaseOptions } from './featuredWorkouts';
import { generateHeartRate, generateRoute } from './recordings';
import { listRoutinePlans } from './routineWorkouts';
import { createSampleCatalog, type CatalogOptions } from './sampleCatalog';
import { buildSampleWorkout } from './SampleWorkout';

const DEFAULT_WORKOUT_COUNT = 60;

const ALBUMS: FakeAlbum[] = [
  {
    albumId: 'album-alps',
    title: 'Alps',
    assetIds: ['showcase-hike/missing-1', 'camera-hike/phone-1', 'camera-hike/phone-2'],
  },
  {
    albumId: 'album-city',
    title: 'City mornings',
    assetIds: ['city-run/photo-1', 'city-run/photo-3'],
  },
  {
    albumId: 'album-wildlife',
    title: 'Wildlife',
    assetIds: ['phone-walk/photo-2', 'camera-hike/camera-2'],
  },
];

export interface SampleLibraryOptions extends ShowcaseOptions, Partial<CatalogOptions> {
  workoutCount?: number;
  /** Packs the workouts closer together and gives each 20 media items. */
  isDense?: boolean;
}

/** Deterministic apart from its dates: the newest workout is yesterday's. */
export function createSampleLibrary(options: SampleLibraryOptions = {}): LibraryData {
  const { workoutCount = DEFAULT_WORKOUT_COUNT, isDense = false, platform = 'ios' } = options;
  const featuredPlans = listFeaturedPlans(options).slice(0, workoutCount);
  const routinePlans = listRoutinePlans(workoutCount - featuredPlans.length, isDense);
  const nowMs = Date.now();
  const samples = [...featuredPlans, ...routinePlans].map(plan => buildSampleWorkout(plan, nowMs));

  const library: LibraryData = {
    workouts: samples.map(sample => sample.workout),
    routes: {},
    heartRates: {},
    media: createSampleCatalog(samples, { platform, resolveFiles: options.resolveFiles }),
    albums: ALBUMS,
  };
  for (const sample of samples) {
    const { course, workout } = sample;
    library.heartRates[workout.id] = () => generateHeartRate(sample);
    if (course) {
      library.routes[workout.id] = () => generateRoute(sample, course);
    }
  }
  return library;
}

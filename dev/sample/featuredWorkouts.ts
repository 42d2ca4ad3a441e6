import type { FakeAsset } from '../media/FakeAsset';
import { COURSES } from './courses';
import { generateShots } from './routineWorkouts';
import type { SampleShot, SampleWorkout, WorkoutPlan } from './SampleWorkout';

const CAMERA_CLOCK_ERROR_S = 63 * 60;
const CAMERA: Partial<FakeAsset> = {
  cameraKey: 'OM Digital Solutions OM-5',
  width: 5184,
  height: 3888,
  originalBytes: 8_900_000,
};
const LONG_CLIP: Partial<FakeAsset> = {
  durationS: 600,
  width: 3840,
  height: 2160,
  originalBytes: 1_700_000_000,
};

/** Each option changes the showcase hike. */
export interface ShowcaseOptions {
  /** Replaces its media with this many photos. */
  itemCount?: number;
  pointCount?: number;
  /** Gives its local video the metadata of a 10-minute 4K clip. */
  hasLongClip?: boolean;
}

function defineShot(
  name: string,
  elapsedMinutes: number,
  fileName: string,
  location: SampleShot['location'],
  overrides?: Partial<FakeAsset>,
): SampleShot {
  return { name, elapsedS: Math.round(elapsedMinutes * 60), fileName, location, overrides };
}

function createShowcaseShots({ elapsedS }: SampleWorkout, hasLongClip = false): SampleShot[] {
  return [
    defineShot('before', -1, 'alpine-trail-portrait', 'correct'),
    defineShot('missing-1', 24, 'mountain-lake', 'missing'),
    defineShot('missing-2', 52, 'forest-stream', 'missing'),
    defineShot('wrong', 78, 'autumn-ridge', 'wrong'),
    defineShot('local-video', 101, 'trail-pan', 'correct', hasLongClip ? LONG_CLIP : {}),
    defineShot('correct', 126, 'osprey', 'correct'),
    defineShot('cloud-video', 163, 'lake-pan', 'missing', {
      isCloudOnly: true,
      originalBytes: 84_000_000,
    }),
    defineShot('cloud-photo', 188, 'meadow-portrait', 'correct', {
      isCloudOnly: true,
      originalBytes: 6_200_000,
    }),
    defineShot('estimated', 215, 'forest-stream-portrait', 'missing'),
    defineShot('read-only', 243, 'alpine-trail', 'correct', { locationAccess: 'readOnly' }),
    defineShot('rotated-video', 272, 'ridge-rotated', 'missing'),
    defineShot('after', elapsedS / 60 + 1, 'summit-sunset', 'missing'),
  ];
}

/** The hike lasts 200 minutes, so the camera stamps its last three photos after the end. */
function createCameraHikeShots(): SampleShot[] {
  const cameraShots = [
    defineShot('camera-1', 22, 'forest-stream', 'missing', CAMERA),
    defineShot('camera-2', 64, 'osprey', 'missing', CAMERA),
    defineShot('camera-3', 109, 'alpine-trail', 'missing', CAMERA),
    defineShot('camera-4', 148, 'mountain-lake', 'missing', CAMERA),
    defineShot('camera-5', 171, 'meadow', 'missing', CAMERA),
    defineShot('camera-6', 192, 'summit-sunset', 'missing', CAMERA),
  ];
  return [
    defineShot('phone-1', 12, 'autumn-ridge', 'correct'),
    defineShot('phone-2', 108, 'alpine-trail-portrait', 'correct'),
    defineShot('phone-3', 150, 'mountain-lake-portrait', 'correct'),
    ...cameraShots.map(shot => ({ ...shot, clockErrorS: CAMERA_CLOCK_ERROR_S })),
  ];
}

/** The newest workouts. Tests and screenshots rely on their IDs, order and media. */
export function listFeaturedPlans(options: ShowcaseOptions): WorkoutPlan[] {
  const { itemCount, pointCount, hasLongClip } = options;
  return [
    {
      id: 'showcase-hike',
      activity: COURSES.lakesHike,
      daysAgo: 1,
      startHour: 8.2,
      seed: 1,
      durationS: 17_468,
      pause: { startS: 8100, endS: 9000 },
      gpsGap: { startS: 12_660, endS: 13_140 },
      pointCount,
      createShots: sample =>
        itemCount
          ? generateShots(sample, itemCount, itemCount)
          : createShowcaseShots(sample, hasLongClip),
    },
    {
      id: 'city-run',
      activity: COURSES.cityRun,
      daysAgo: 2,
      startHour: 7.1,
      seed: 2,
      durationS: 3134,
      createShots: () => [
        defineShot('photo-1', 9, 'city-sunrise', 'correct'),
        defineShot('photo-2', 26, 'trail-bridge', 'missing'),
        defineShot('photo-3', 44, 'harbour-dusk', 'wrong'),
      ],
    },
    {
      id: 'long-ride',
      activity: COURSES.longRide,
      daysAgo: 3,
      startHour: 9.5,
      seed: 3,
      durationS: 9280,
      pause: { startS: 4500, endS: 5700 },
      createShots: sample => generateShots(sample, 7, 7),
    },
    {
      id: 'indoor-strength',
      activity: 'strength',
      daysAgo: 4,
      startHour: 18.5,
      seed: 4,
      durationS: 2710,
    },
    {
      id: 'phone-walk',
      activity: COURSES.meadowWalk,
      daysAgo: 5,
      startHour: 16.3,
      seed: 5,
      durationS: 3482,
      isPhoneOnly: true,
      createShots: () => [
        defineShot('photo-1', 17, 'meadow', 'correct'),
        defineShot('photo-2', 39, 'osprey', 'correct'),
      ],
    },
    {
      id: 'camera-hike',
      activity: COURSES.ridgeHike,
      daysAgo: 7,
      startHour: 9.1,
      seed: 6,
      durationS: 12_000,
      createShots: createCameraHikeShots,
    },
    {
      id: 'short-ride',
      activity: COURSES.shortRide,
      daysAgo: 8,
      startHour: 14.7,
      seed: 7,
      durationS: 262,
      createShots: () => [defineShot('video', 2, 'trail-pan', 'correct')],
    },
  ];
}

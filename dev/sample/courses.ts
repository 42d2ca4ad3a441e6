import type { ActivityType, Coordinate } from '../../src/domain/types';
import type { CourseLayout, CourseSurface } from './coursePath';

export interface Town extends Coordinate {
  altitudeM: number;
  /** The altitude difference between terrain heights 0 and 1. */
  reliefM: number;
  /** Null is Central European time. */
  utcOffsetMinutes: number | null;
  /** Names of the sample files that suit the area. */
  photoNames: string[];
}

export interface Course {
  activityType: ActivityType;
  town: Town;
  layout: CourseLayout;
  surface: CourseSurface;
  distanceM: number;
  /** Chosen so that the path stays out of the sample map's lakes. */
  seed: number;
}

const VALLEY_PHOTOS = [
  'meadow',
  'autumn-ridge',
  'forest-stream',
  'osprey',
  'mountain-lake',
  'meadow-portrait',
  'forest-stream-portrait',
  'osprey-portrait',
];
const MOUNTAIN_PHOTOS = [
  'alpine-trail',
  'mountain-lake',
  'summit-sunset',
  'autumn-ridge',
  'alpine-trail-portrait',
  'mountain-lake-portrait',
  'summit-sunset-portrait',
  'autumn-ridge-portrait',
];
const CITY_PHOTOS = ['city-sunrise', 'trail-bridge', 'harbour-dusk', 'city-sunrise-portrait'];

function defineTown(
  lat: number,
  lon: number,
  altitudeM: number,
  reliefM: number,
  photoNames: string[],
  utcOffsetMinutes: number | null = null,
): Town {
  return { lat, lon, altitudeM, reliefM, photoNames, utcOffsetMinutes };
}

const ANNECY = defineTown(45.9186, 6.1228, 450, 70, VALLEY_PHOTOS);
const AIX_LES_BAINS = defineTown(45.6909, 5.9122, 290, 110, VALLEY_PHOTOS);
const CHAMONIX = defineTown(45.9182, 6.8581, 1420, 620, MOUNTAIN_PHOTOS);
const SALLANCHES = defineTown(45.9361, 6.6254, 980, 480, MOUNTAIN_PHOTOS);
const LYON = defineTown(45.7702, 4.8407, 175, 24, CITY_PHOTOS);
const SINGAPORE = defineTown(1.2948, 103.8515, 22, 10, ['harbour-dusk', 'trail-bridge'], 480);
const MUNNAR = defineTown(10.0889, 77.0695, 1530, 190, ['tea-hills', 'forest-stream'], 330);
const ERFOUD = defineTown(31.4236, -4.2518, 810, 60, ['desert-dune', 'summit-sunset'], 60);

function defineCourse(
  activityType: ActivityType,
  town: Town,
  layout: CourseLayout,
  surface: CourseSurface,
  distanceM: number,
  seed: number,
): Course {
  return { activityType, town, layout, surface, distanceM, seed };
}

export const COURSES = {
  lakesHike: defineCourse('hiking', CHAMONIX, 'loop', 'trail', 14_210, 1309),
  ridgeHike: defineCourse('hiking', SALLANCHES, 'loop', 'trail', 11_640, 2207),
  traverseHike: defineCourse('hiking', CHAMONIX, 'pointToPoint', 'trail', 9_380, 3097),
  summitHike: defineCourse('hiking', SALLANCHES, 'outAndBack', 'trail', 12_870, 4153),
  teaHike: defineCourse('hiking', MUNNAR, 'loop', 'trail', 8_450, 5067),
  duneWalk: defineCourse('walking', ERFOUD, 'pointToPoint', 'road', 5_230, 6047),
  cityRun: defineCourse('running', LYON, 'loop', 'streets', 10_060, 7036),
  bayRun: defineCourse('running', SINGAPORE, 'loop', 'streets', 7_140, 8014),
  shortRun: defineCourse('running', ANNECY, 'loop', 'streets', 5_120, 9007),
  parkRun: defineCourse('running', ANNECY, 'loop', 'road', 8_330, 10046),
  riverRun: defineCourse('running', ANNECY, 'outAndBack', 'road', 12_040, 11038),
  longRun: defineCourse('running', AIX_LES_BAINS, 'loop', 'road', 21_180, 12322),
  forestRun: defineCourse('running', AIX_LES_BAINS, 'loop', 'trail', 13_560, 13078),
  longRide: defineCourse('cycling', ANNECY, 'loop', 'road', 62_800, 15080),
  eveningRide: defineCourse('cycling', AIX_LES_BAINS, 'loop', 'road', 34_700, 15034),
  valleyRide: defineCourse('cycling', ANNECY, 'pointToPoint', 'road', 41_300, 16090),
  shortRide: defineCourse('cycling', AIX_LES_BAINS, 'pointToPoint', 'trail', 2_460, 17068),
  townWalk: defineCourse('walking', LYON, 'loop', 'streets', 3_480, 18007),
  meadowWalk: defineCourse('walking', ANNECY, 'loop', 'trail', 4_310, 19017),
  skiTour: defineCourse('skiing', SALLANCHES, 'loop', 'road', 9_720, 20507),
} satisfies Record<string, Course>;

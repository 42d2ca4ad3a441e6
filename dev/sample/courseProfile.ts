import { clampNumber, findFloorIndex, interpolateNumber } from '../../src/domain/math';
import { projectToWorld } from '../../src/domain/mercator';
import type { Coordinate, Point } from '../../src/domain/types';
import { getTerrainHeight } from '../map/terrain';
import { generateCoursePath, measureSegments } from './coursePath';
import type { Course } from './courses';

const METERS_PER_DEGREE = 111_195;
/** How strongly a slope slows the athlete down. */
const GRADE_EFFORT = 1.6;

export interface CoursePosition extends Coordinate {
  altM: number;
}

interface CourseProfile {
  positions: CoursePosition[];
  /** The share of the moving time at which each position is reached. */
  timeFractions: number[];
}

const profilesByCourse = new Map<Course, CourseProfile>();

export function offsetCoordinate({ lat, lon }: Coordinate, offsetM: Point): Coordinate {
  return {
    lat: lat + offsetM.y / METERS_PER_DEGREE,
    lon: lon + offsetM.x / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

function buildProfile({ town, layout, surface, distanceM, seed }: Course): CourseProfile {
  const path = generateCoursePath(layout, surface, distanceM, seed);
  const positions = path.map(offsetM => {
    const coordinate = offsetCoordinate(town, offsetM);
    const { x, y } = projectToWorld(coordinate);
    return { ...coordinate, altM: town.altitudeM + getTerrainHeight(x, y) * town.reliefM };
  });
  const efforts = [0];
  measureSegments(path).forEach((lengthM, index) => {
    const climbM = positions[index + 1].altM - positions[index].altM;
    efforts.push(efforts[index] + lengthM * Math.exp(GRADE_EFFORT * Math.tanh(climbM / lengthM)));
  });
  return { positions, timeFractions: efforts.map(effort => effort / efforts[efforts.length - 1]) };
}

/** The position after `timeFraction` of the moving time, clamped to the course's ends. */
export function getCoursePosition(course: Course, timeFraction: number): CoursePosition {
  const profile = profilesByCourse.get(course) ?? buildProfile(course);
  profilesByCourse.set(course, profile);
  const { positions, timeFractions } = profile;
  const fraction = clampNumber(timeFraction, 0, 1);
  const index = findFloorIndex(positions.length - 1, i => timeFractions[i], fraction);
  const weight =
    (fraction - timeFractions[index]) / (timeFractions[index + 1] - timeFractions[index]);
  const [from, to] = [positions[index], positions[index + 1]];
  return {
    lat: interpolateNumber(from.lat, to.lat, weight),
    lon: interpolateNumber(from.lon, to.lon, weight),
    altM: interpolateNumber(from.altM, to.altM, weight),
  };
}

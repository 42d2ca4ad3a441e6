import { LRUCache } from 'lru-cache';
import type { Coordinate, MediaSummary } from '../../src/domain/types';
import type { AssetCatalog, AssetFiles, FakeAsset } from '../media/FakeAsset';
import type { FakePlatform } from '../support/FakeService';
import { getCoursePosition, offsetCoordinate } from './courseProfile';
import { createRandom, pickBetween } from './random';
import { getMovingFraction, type SampleShot, type SampleWorkout } from './SampleWorkout';

/** No shot is further than this from its workout's start. */
const SHOT_RADIUS_MS = 12 * 3_600_000;
const LANDSCAPE_PHOTO = { type: 'photo', width: 4032, height: 3024, durationS: null } as const;
const PORTRAIT_PHOTO = { ...LANDSCAPE_PHOTO, width: 3024, height: 4032 };
const VIDEOS: Record<string, Pick<MediaSummary, 'type' | 'width' | 'height' | 'durationS'>> = {
  'trail-pan': { type: 'video', width: 1280, height: 720, durationS: 10 },
  'lake-pan': { type: 'video', width: 1280, height: 720, durationS: 12 },
  'ridge-rotated': { type: 'video', width: 720, height: 1280, durationS: 6 },
};

export interface CatalogOptions {
  platform: FakePlatform;
  /** Maps a file name in `dev/sample/files`, without its extension, to URIs. */
  resolveFiles?: (fileName: string) => AssetFiles;
}

function getCaptureTimeMs(sample: SampleWorkout, shot: SampleShot): number {
  return sample.startMs + (shot.elapsedS + (shot.clockErrorS ?? 0)) * 1000;
}

function buildSummary(sample: SampleWorkout, shot: SampleShot): MediaSummary {
  const photo = shot.fileName.endsWith('-portrait') ? PORTRAIT_PHOTO : LANDSCAPE_PHOTO;
  const format = VIDEOS[shot.fileName] ?? photo;
  return {
    assetId: `${sample.workout.id}/${shot.name}`,
    type: format.type,
    captureTime: new Date(getCaptureTimeMs(sample, shot)).toISOString(),
    localCaptureTime: null,
    durationS: shot.overrides?.durationS ?? format.durationS,
    width: shot.overrides?.width ?? format.width,
    height: shot.overrides?.height ?? format.height,
  };
}

function getStoredLocation(sample: SampleWorkout, shot: SampleShot): Coordinate | null {
  if (!sample.course || shot.location === 'missing') {
    return null;
  }
  const random = createRandom(shot.elapsedS);
  const errorM =
    shot.location === 'wrong' ? pickBetween(random, 320, 780) : pickBetween(random, 3, 16);
  const angle = random() * 2 * Math.PI;
  const position = getCoursePosition(sample.course, getMovingFraction(sample, shot.elapsedS));
  return offsetCoordinate(position, { x: Math.cos(angle) * errorM, y: Math.sin(angle) * errorM });
}

function buildAsset(sample: SampleWorkout, shot: SampleShot, options: CatalogOptions): FakeAsset {
  const summary = buildSummary(sample, shot);
  const isIos = options.platform === 'ios';
  const isReadOnly = shot.overrides?.locationAccess === 'readOnly';
  const restriction = isIos ? 'sharedOrSynced' : 'unsupportedFormat';
  return {
    ...summary,
    lat: null,
    lon: null,
    ...getStoredLocation(sample, shot),
    originalBytes: summary.durationS ? summary.durationS * 1_100_000 : 3_400_000,
    cameraKey: isIos ? 'Apple iPhone 16 Pro' : 'Google Pixel 9',
    locationAccess: 'writable',
    locationRestriction: isReadOnly ? restriction : null,
    files: options.resolveFiles?.(shot.fileName),
    ...shot.overrides,
    isCloudOnly: isIos && shot.overrides?.isCloudOnly === true,
  };
}

/** Generates each workout's media when it is queried, so that a library's size costs no memory. */
export function createSampleCatalog(
  samples: SampleWorkout[],
  options: CatalogOptions,
): AssetCatalog {
  const samplesById = new Map(samples.map(sample => [sample.workout.id, sample]));
  const shotCache = new LRUCache<SampleWorkout, Map<string, SampleShot>>({ max: 20 });
  const listShots = (sample: SampleWorkout): SampleShot[] =>
    sample.plan.createShots?.(sample) ?? [];

  function findAsset(assetId: string): FakeAsset | undefined {
    const [workoutId, name] = assetId.split('/');
    const sample = samplesById.get(workoutId);
    if (!sample) {
      return undefined;
    }
    if (!shotCache.has(sample)) {
      shotCache.set(sample, new Map(listShots(sample).map(shot => [shot.name, shot])));
    }
    const shot = shotCache.get(sample)?.get(name);
    return shot && buildAsset(sample, shot, options);
  }

  function listSummaries(startMs: number, endMs: number): MediaSummary[] {
    const isInRange = (timeMs: number, marginMs: number): boolean =>
      timeMs >= startMs - marginMs && timeMs <= endMs + marginMs;
    return samples
      .filter(sample => isInRange(sample.startMs, SHOT_RADIUS_MS))
      .flatMap(sample =>
        listShots(sample)
          .filter(shot => isInRange(getCaptureTimeMs(sample, shot), 0))
          .map(shot => buildSummary(sample, shot)),
      );
  }

  return { findAsset, listSummaries };
}

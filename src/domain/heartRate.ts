import { findFloorIndex } from './math';
import type { HeartRateSample } from './types';

const MAX_SAMPLE_AGE_MS = 30_000;

/** The latest reading at `timeMs`, or null when it is too old. `samples` is sorted by time. */
export function findHeartRate(samples: HeartRateSample[], timeMs: number): number | null {
  const sample = samples[findFloorIndex(samples.length, index => samples[index].timeMs, timeMs)];
  return sample && timeMs - sample.timeMs <= MAX_SAMPLE_AGE_MS ? sample.bpm : null;
}

import { v4 as createUuid } from 'uuid';
import type { IsoDateTime, MediaType, Workout } from '../types';

export type ExportKind = MediaType | 'gpx';

export interface ExportOutput {
  kind: ExportKind;
  /** Null for a GPX file, which is not in the photo library. */
  outputAssetId: string | null;
  bytes: number;
}

export interface ExportRecord extends ExportOutput {
  id: string;
  workoutId: string;
  createdAt: IsoDateTime;
  /** Names the workout after it has left the health store. */
  workout: Pick<Workout, 'activityType' | 'start' | 'utcOffsetMinutes'>;
}

export function createExportRecord(
  { id, activityType, start, utcOffsetMinutes }: Workout,
  { kind, outputAssetId, bytes }: ExportOutput,
  now: Date,
): ExportRecord {
  return {
    id: createUuid({ rng: createRandomBytes }),
    workoutId: id,
    kind,
    createdAt: now.toISOString(),
    outputAssetId,
    bytes,
    workout: { activityType, start, utcOffsetMinutes },
  };
}

/** Hermes has no `crypto`. These IDs must be unique, but need not be unpredictable. */
function createRandomBytes(): Uint8Array {
  return Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256));
}

import * as v from 'valibot';
import type { ClockOffset } from '../domain/types';
import type { RecordFormat } from './persistence/recordFormat';
import { selectRecords, updateRecord, type Records } from './persistence/records';
import type { AppThunk, RootState } from './types';

const NO_OFFSETS: ClockOffset[] = [];

/** One record per workout ID, with one offset per camera. */
export const clockOffsetsFormat: RecordFormat<ClockOffset[]> = {
  name: 'clockOffsets',
  schema: v.array(
    v.object({ workoutId: v.string(), assetIds: v.array(v.string()), offsetS: v.number() }),
  ),
  migrations: [],
};

export function selectOffsetsByWorkoutId(state: RootState): Records<ClockOffset[]> {
  return selectRecords(state, clockOffsetsFormat);
}

export function selectClockOffsets(state: RootState, workoutId: string): ClockOffset[] {
  return selectOffsetsByWorkoutId(state)[workoutId] ?? NO_OFFSETS;
}

export function saveClockOffsets(workoutId: string, offsets: ClockOffset[]): AppThunk {
  return updateRecord(clockOffsetsFormat, workoutId, () =>
    offsets.length > 0 ? offsets : undefined,
  );
}

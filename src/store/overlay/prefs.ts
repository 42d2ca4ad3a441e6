import * as v from 'valibot';
import {
  DEFAULT_OVERLAY_PREFS,
  MAX_SIZE_PCT,
  MIN_SIZE_PCT,
  OVERLAY_METRICS,
  OVERLAY_MODES,
  OVERLAY_SHAPES,
  OVERLAY_STYLES,
  type OverlayPrefs,
} from '../../domain/overlay/prefs';
import type { RecordFormat } from '../persistence/recordFormat';
import { updateRecord, type Records } from '../persistence/records';
import type { AppThunk } from '../types';

const PREFS_ID = 'default';

const percentageSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

/** One record, loaded on first use. */
export const overlayPrefsFormat: RecordFormat<OverlayPrefs> = {
  name: 'overlayPrefs',
  schema: v.object({
    mode: v.picklist(OVERLAY_MODES),
    style: v.picklist(OVERLAY_STYLES),
    shape: v.picklist(OVERLAY_SHAPES),
    xPct: percentageSchema,
    yPct: percentageSchema,
    sizePct: v.pipe(v.number(), v.minValue(MIN_SIZE_PCT), v.maxValue(MAX_SIZE_PCT)),
    metrics: v.array(v.picklist(OVERLAY_METRICS)),
    showBrand: v.boolean(),
    hideRouteEnds: v.boolean(),
  }),
  migrations: [],
};

export function getDefaultPrefs(records: Records<OverlayPrefs>): OverlayPrefs {
  return records[PREFS_ID] ?? DEFAULT_OVERLAY_PREFS;
}

export function saveDefaultPrefs(changes: Partial<OverlayPrefs>): AppThunk {
  return updateRecord(overlayPrefsFormat, PREFS_ID, (prefs = DEFAULT_OVERLAY_PREFS) => ({
    ...prefs,
    ...changes,
  }));
}

/** Showing the start and end in one overlay must not reveal them in the next, so it is not kept. */
export function saveEditorPrefs(changes: Partial<OverlayPrefs>): AppThunk {
  return updateRecord(overlayPrefsFormat, PREFS_ID, (prefs = DEFAULT_OVERLAY_PREFS) => ({
    ...prefs,
    ...changes,
    hideRouteEnds: prefs.hideRouteEnds,
  }));
}

import { splitIntoChunks } from '../../domain/collections';
import { ServiceError } from '../../services/ServiceError';
import type { AppThunk, RootState } from '../types';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';
import { damagedRecordFound, recordsChanged } from './recordsSlice';

/** Android can write values of about 2 MB but not read them. A character takes up to 3 bytes. */
const MAX_RECORD_LENGTH = 500_000;
/** SQLite on Android 11 refuses a query with more than 999 parameters. */
const MAX_KEYS_PER_READ = 900;
const BACKUP_KEY_PREFIX = 'backup/';
const NO_RECORDS = {};

export type Records<Data> = Record<string, Data | undefined>;

/** Empty until the format has loaded. */
export function selectRecords<Data>(state: RootState, format: RecordFormat<Data>): Records<Data> {
  return (state.records.byFormat[format.name] ?? NO_RECORDS) as Records<Data>;
}

export function selectAreRecordsLoaded<Data>(
  state: RootState,
  format: RecordFormat<Data>,
): boolean {
  return state.records.byFormat[format.name] !== undefined;
}

/** Reads all records of `format` into the state, unless they are there already. */
export function loadRecords<Data>(format: RecordFormat<Data>): AppThunk {
  return (dispatch, _getState, { storageQueue }) =>
    storageQueue(() => dispatch(readRecords(format)));
}

/**
 * Writes the result of `update`, then puts it in the state; undefined deletes the record. Updates
 * run one at a time, so `update` sees every earlier one. On rejection nothing has changed.
 */
export function updateRecord<Data>(
  format: RecordFormat<Data>,
  id: string,
  update: (current: Data | undefined, state: RootState) => Data | undefined,
): AppThunk {
  return (dispatch, getState, { services: { storage }, storageQueue }) =>
    storageQueue(async () => {
      await dispatch(readRecords(format));
      const { [id]: current, ...otherRecords } = selectRecords(getState(), format);
      const data = update(current, getState());
      if (data === current) {
        return;
      }
      const key = `${format.name}/${id}`;
      if (data === undefined) {
        await storage.removeItem(key);
        dispatch(recordsChanged({ name: format.name, records: otherRecords }));
        return;
      }
      const text = encodeRecord(format, data);
      if (text.length > MAX_RECORD_LENGTH) {
        throw new ServiceError('limitExceeded', `${format.name} record has length ${text.length}`);
      }
      await storage.setItem(key, text);
      dispatch(recordsChanged({ name: format.name, records: { ...otherRecords, [id]: data } }));
    });
}

function readRecords<Data>(format: RecordFormat<Data>): AppThunk {
  return async (dispatch, getState, { services: { storage } }) => {
    if (selectAreRecordsLoaded(getState(), format)) {
      return;
    }
    const prefix = `${format.name}/`;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const records: Records<Data> = {};
    const textsByChunk = await Promise.all(
      splitIntoChunks(keys, MAX_KEYS_PER_READ).map(chunk => storage.getMany(chunk)),
    );
    for (const [key, text] of textsByChunk.flatMap(texts => Object.entries(texts))) {
      const decoded = decodeRecord(format, text ?? '');
      if (decoded.status === 'valid') {
        records[key.slice(prefix.length)] = decoded.data;
      } else if (decoded.status === 'newer') {
        throw new ServiceError('unavailable', `${format.name} has a later format version`);
      } else {
        await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}/${key}`, text ?? '');
        await storage.removeItem(key);
        dispatch(damagedRecordFound(format.name));
      }
    }
    dispatch(recordsChanged({ name: format.name, records }));
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RecordFormat } from './recordFormat';
import { loadRecords, selectAreRecordsLoaded, selectRecords, type Records } from './records';

export interface RecordsResult<Data> {
  status: 'loading' | 'error' | 'ready';
  records: Records<Data>;
  retry: () => void;
}

/** For formats that load on first use instead of at launch. */
export function useRecords<Data>(format: RecordFormat<Data>): RecordsResult<Data> {
  const dispatch = useAppDispatch();
  const records = useAppSelector(state => selectRecords(state, format));
  const isLoaded = useAppSelector(state => selectAreRecordsLoaded(state, format));
  const [hasFailed, setHasFailed] = useState(false);
  const startLoad = useCallback(() => {
    setHasFailed(false);
    dispatch(loadRecords(format)).catch(() => setHasFailed(true));
  }, [dispatch, format]);
  useEffect(startLoad, [startLoad]);
  const pendingStatus = hasFailed ? 'error' : 'loading';
  return { status: isLoaded ? 'ready' : pendingStatus, records, retry: startLoad };
}

import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import {
  exportOverlay,
  type ExportJob,
  type ExportOutcome,
  type ExportProgress,
} from '../../../store/overlay/exportOverlay';

export interface ExportTask {
  /** Null while no export runs. */
  progress: ExportProgress | null;
  /** Null before the first export ends, and while one runs. */
  outcome: ExportOutcome | null;
  isCancelling: boolean;
  startExport: (job: ExportJob) => Promise<void>;
  cancelExport: () => void;
}

/** Runs one export at a time, and cancels it when the caller unmounts. */
export function useExportTask(): ExportTask {
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startExport = async (job: ExportJob): Promise<void> => {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setOutcome(null);
    setIsCancelling(false);
    setOutcome(await dispatch(exportOverlay(job, controller.signal, setProgress)));
    setProgress(null);
    controllerRef.current = null;
  };
  const cancelExport = (): void => {
    setIsCancelling(true);
    controllerRef.current?.abort();
  };
  return { progress, outcome, isCancelling, startExport, cancelExport };
}

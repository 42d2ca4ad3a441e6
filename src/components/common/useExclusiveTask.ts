import { useRef, useState } from 'react';
import { getErrorCode } from '../../services/ServiceError';
import { describeError } from './errorMessages';
import { useToast } from './ToastProvider';

export interface ExclusiveTask<Key> {
  /** Identifies the task in progress. */
  activeKey: Key | null;
  /** Does nothing while another task runs. A rejection shows `failureMessage` and its cause. */
  runTask: (key: Key, failureMessage: string, task: () => Promise<void>) => void;
}

/** Runs one task at a time, also when a second tap arrives before the next render. */
export function useExclusiveTask<Key>(): ExclusiveTask<Key> {
  const [activeKey, setActiveKey] = useState<Key | null>(null);
  const isRunningRef = useRef(false);
  const showToast = useToast();
  const runTask: ExclusiveTask<Key>['runTask'] = async (key, failureMessage, task) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveKey(key);
    try {
      await task();
    } catch (error) {
      const message = `${failureMessage} ${describeError(getErrorCode(error))}`;
      showToast({ tone: 'error', message });
    } finally {
      isRunningRef.current = false;
      setActiveKey(null);
    }
  };
  return { activeKey, runTask };
}

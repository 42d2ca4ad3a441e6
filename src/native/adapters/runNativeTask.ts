import { clampNumber } from '../../domain/math';
import type { TaskOptions, Unsubscribe } from '../../services/types';

export interface NativeTask<Result> {
  /** Resolves with no value after `cancel`. */
  start(taskId: string): Promise<Result | null>;
  cancel(taskId: string): void;
  /** Reports the progress of every running task. */
  subscribe?(listener: (taskId: string, fraction: number) => void): Unsubscribe;
  /** Removes the output of a task that finished before its cancellation. Without it, that stands. */
  discard?(result: Result): Promise<void>;
}

let taskCount = 0;

/** Connects a cancellable native call to `TaskOptions`. Resolves with null when it was aborted. */
export async function runNativeTask<Result>(
  task: NativeTask<Result>,
  { signal, onProgress }: Pick<TaskOptions, 'signal'> & Partial<TaskOptions>,
): Promise<Result | null> {
  if (signal.aborted) {
    return null;
  }
  taskCount += 1;
  const taskId = String(taskCount);
  const cancelTask = (): void => task.cancel(taskId);
  const unsubscribe = task.subscribe?.((progressTaskId, fraction) => {
    if (progressTaskId === taskId) {
      onProgress?.(clampNumber(fraction, 0, 1));
    }
  });
  signal.addEventListener('abort', cancelTask);
  try {
    const result = await task.start(taskId);
    if (result && signal.aborted && task.discard) {
      await task.discard(result);
      return null;
    }
    return result ?? null;
  } catch (error) {
    if (signal.aborted) {
      return null;
    }
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelTask);
    unsubscribe?.();
  }
}

import type { TaskOptions } from '../../src/services/types';

const PROGRESS_STEP_COUNT = 20;

/** Zero uses no timer, so fakes without latency also resolve under Jest's fake timers. */
export async function sleep(durationMs: number): Promise<void> {
  if (durationMs > 0) {
    await new Promise(resolve => setTimeout(resolve, durationMs));
  }
}

/** Reports progress for `durationMs`, and returns early when `signal` aborts. */
export async function simulateProgress(
  durationMs: number,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  for (let step = 1; step <= PROGRESS_STEP_COUNT && !signal.aborted; step++) {
    onProgress(step / PROGRESS_STEP_COUNT);
    await sleep(durationMs / PROGRESS_STEP_COUNT);
  }
}

export type Unsubscribe = () => void;

/** Cancellation is a result, not an error. */
export interface Cancelled {
  status: 'cancelled';
}

export interface TaskOptions {
  /** Aborting resolves the task with `Cancelled` and removes its partial output. */
  signal: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
}

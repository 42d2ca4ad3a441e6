export interface CrashReporter {
  /** For errors that reach the error boundary. Never throws. */
  reportError(error: unknown): void;
}

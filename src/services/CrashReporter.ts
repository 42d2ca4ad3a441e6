export interface CrashReporter {
  /** For errors that no screen can show: render errors and failed background work. Never throws. */
  reportError(error: unknown): void;
}

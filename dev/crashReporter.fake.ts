import type { CrashReporter } from '../src/services/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reportedErrors: unknown[] = [];

  reportError(error: unknown): void {
    this.reportedErrors.push(error);
  }
}

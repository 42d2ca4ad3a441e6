import { ServiceError, type ServiceErrorCode } from '../../src/services/ServiceError';
import { sleep } from './timing';

export type FakePlatform = 'ios' | 'android';

export interface RecordedCall<Method> {
  method: Method;
  args: unknown[];
}

/** The call log, latency and error injection that the asynchronous fakes share. */
export class FakeService<Service> {
  readonly calls: RecordedCall<keyof Service>[] = [];
  /** False keeps the log from growing during a benchmark. */
  isRecordingCalls = true;
  delayMs = 0;
  /** A method rejects with its code until the entry is deleted. */
  errors: Partial<Record<keyof Service, ServiceErrorCode>> = {};

  private readonly nextErrors = new Map<keyof Service, ServiceErrorCode>();
  private readonly suspensions = new Map<keyof Service, Promise<void>>();

  /** The argument list of each call to `method`, oldest first. */
  listCalls(method: keyof Service): unknown[][] {
    return this.calls.filter(call => call.method === method).map(call => call.args);
  }

  failNextCall(method: keyof Service, code: ServiceErrorCode = 'unknown'): void {
    this.nextErrors.set(method, code);
  }

  /** Keeps calls to `method` pending until the returned function is called. */
  suspendCalls(method: keyof Service): () => void {
    let resolveSuspension: () => void;
    this.suspensions.set(method, new Promise(resolve => (resolveSuspension = resolve)));
    return () => {
      this.suspensions.delete(method);
      resolveSuspension();
    };
  }

  /** An aborted `signal` ends the wait without an injected error. */
  protected async simulateCall(
    method: keyof Service,
    args: unknown[] = [],
    signal?: AbortSignal,
  ): Promise<void> {
    if (this.isRecordingCalls) {
      this.calls.push({ method, args });
    }
    await new Promise<unknown>(resolve => {
      signal?.addEventListener('abort', resolve);
      Promise.all([sleep(this.delayMs), this.suspensions.get(method)]).then(resolve);
    });
    const code = this.nextErrors.get(method) ?? this.errors[method];
    if (code && !signal?.aborted) {
      this.nextErrors.delete(method);
      throw new ServiceError(code, `${String(method)} failed with injected code ${code}`);
    }
  }
}

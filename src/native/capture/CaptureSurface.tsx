import pLimit from 'p-limit';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ServiceError } from '../../services/ServiceError';
import type { Unsubscribe } from '../../services/types';

type RenderTask<Result> = (
  resolve: (result: Result) => void,
  reject: (error: unknown) => void,
) => ReactElement;

/** A queue of native views that `CaptureHost` mounts one at a time, to turn them into images. */
export class CaptureSurface {
  private readonly enqueue = pLimit(1);
  private readonly listeners = new Set<() => void>();
  private element: ReactElement | null = null;
  private mountCount = 0;

  readonly getElement = (): ReactElement | null => this.element;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Keeps a new element mounted until it settles the promise or `timeoutMs` after mounting. */
  runCapture<Result>(render: RenderTask<Result>, timeoutMs: number): Promise<Result> {
    return this.enqueue(async () => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      try {
        return await new Promise<Result>((resolve, reject) => {
          timer = setTimeout(
            () => reject(new ServiceError('timeout', `No image after ${timeoutMs} ms`)),
            timeoutMs,
          );
          this.mountCount += 1;
          this.setElement(
            <ErrorBoundary key={this.mountCount} fallback={null} onError={reject}>
              {render(resolve, reject)}
            </ErrorBoundary>,
          );
        });
      } finally {
        clearTimeout(timer);
        this.setElement(null);
      }
    });
  }

  private setElement(element: ReactElement | null): void {
    this.element = element;
    this.listeners.forEach(listener => listener());
  }
}

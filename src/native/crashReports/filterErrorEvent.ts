import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { getErrorCode } from '../../services/ServiceError';

const BUNDLE_FILE_NAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];
const ERROR_TYPES = [
  'Invariant Violation',
  'RangeError',
  'ReferenceError',
  'ServiceError',
  'SyntaxError',
  'TypeError',
  'URIError',
];

/** The stack parser also turns lines of an error's message into frames. */
function filterFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename }) => BUNDLE_FILE_NAMES.includes(filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function filterException({ type, mechanism, stacktrace }: Exception, errorCode: string): Exception {
  return {
    type: ERROR_TYPES.find(knownType => knownType === type) ?? 'Error',
    value: errorCode,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: filterFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * Builds a new event from an allowlist of fields. A message can hold any user data, so the
 * `ServiceErrorCode` of `error` replaces it. Null for an event that is not an exception.
 */
export function filterErrorEvent(event: ErrorEvent, error: unknown): ErrorEvent | null {
  const exceptions = event.exception?.values ?? [];
  if (exceptions.length === 0) {
    return null;
  }
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: exceptions.map(exception => filterException(exception, getErrorCode(error))),
    },
  };
}

/** Native modules reject with these strings as the error's `code`. */
const SERVICE_ERROR_CODES = [
  'unavailable',
  'permissionDenied',
  'deviceLocked',
  'rateLimited',
  'notFound',
  'offline',
  'timeout',
  'storageFull',
  'readOnly',
  'encodingFailed',
  'interrupted',
  'limitExceeded',
  'unknown',
] as const;

export type ServiceErrorCode = (typeof SERVICE_ERROR_CODES)[number];

export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

/** Accepts a `ServiceError`, a native rejection, or an error that Redux Toolkit serialized. */
export function getErrorCode(error: unknown): ServiceErrorCode {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return SERVICE_ERROR_CODES.find(knownCode => knownCode === code) ?? 'unknown';
}

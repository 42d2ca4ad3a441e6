import type { ServiceErrorCode } from '../../services/ServiceError';

const ERROR_MESSAGES: Record<ServiceErrorCode, string> = {
  unavailable: 'It isn’t available right now. Try again in a moment.',
  permissionDenied: 'Pacepin no longer has permission. You can allow it in Settings.',
  deviceLocked: 'Health data is protected while your device is locked. Unlock it and try again.',
  rateLimited: 'Health Connect is limiting how often apps can read. Try again in a few minutes.',
  notFound: 'It may have been deleted from this device.',
  offline: 'You’re offline. Connect and try again.',
  timeout: 'It took too long to answer. Try again.',
  storageFull: 'Your device is out of storage. Free up some space and try again.',
  readOnly: 'This item can’t be changed on this device.',
  encodingFailed: 'The file couldn’t be created. Try again.',
  interrupted: 'It was interrupted. Keep Pacepin open and try again.',
  limitExceeded: 'It’s larger than Pacepin can handle.',
  unknown: 'Something went wrong. Try again.',
};

/** The cause and the next step, to follow a title that says what failed. */
export function describeError(errorCode: ServiceErrorCode): string {
  return ERROR_MESSAGES[errorCode];
}

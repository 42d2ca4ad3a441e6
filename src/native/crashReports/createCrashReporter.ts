import type * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../../services/CrashReporter';
import { filterErrorEvent } from './filterErrorEvent';

/** The other default integrations record console output, requests and native calls. */
const INTEGRATION_NAMES = [
  'DebugMeta',
  'Dedupe',
  'DeviceContext',
  'ReactNativeErrorHandlers',
  'Release',
  'RewriteFrames',
  'SdkInfo',
];

/**
 * Starts Sentry, unless `dsn` is null. Native crashes bypass this `beforeSend`: each platform's
 * `CrashReportFilter` filters them.
 */
export function createCrashReporter(
  sentry: Pick<typeof Sentry, 'captureException' | 'init'>,
  dsn: string | null,
): CrashReporter {
  if (!dsn) {
    return { reportError: () => {} };
  }
  sentry.init({
    dsn,
    integrations: defaults => defaults.filter(({ name }) => INTEGRATION_NAMES.includes(name)),
    beforeSend: (event, hint) => filterErrorEvent(event, hint.originalException),
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAppHangTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
  });
  return {
    reportError: error => {
      sentry.captureException(error);
    },
  };
}

import * as Sentry from '@sentry/react-native';
import { ServiceError } from '../../../services/ServiceError';
import { createCrashReporter } from '../createCrashReporter';

const PRIVATE_VALUES = ['47.376887', '8.541694', 'IMG_0042', '9F983DBA-EC35', '171 bpm'];
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ');

const envelopes = [];
let crashReporter;

async function sendError(error) {
  envelopes.length = 0;
  crashReporter.reportError(error);
  await Sentry.flush();
  const [[, [[, event]]]] = envelopes;
  return event;
}

const listLeakedValues = () =>
  PRIVATE_VALUES.filter(value => JSON.stringify(envelopes).includes(value));

// The real SDK runs with a transport that keeps envelopes in memory.
beforeAll(() => {
  const createTransport = () => ({
    send: async envelope => {
      envelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  const sentry = {
    captureException: Sentry.captureException,
    init: options => Sentry.init({ ...options, enableNative: false, transport: createTransport }),
  };
  crashReporter = createCrashReporter(sentry, 'https://key@sentry.invalid/1');
});

afterAll(() => Sentry.close());

it('does not start Sentry without a DSN', () => {
  const sentry = { init: jest.fn(), captureException: jest.fn() };

  createCrashReporter(sentry, null).reportError(new Error('failure'));

  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

it('sends nothing of an event full of coordinates, paths and health values', async () => {
  Sentry.addBreadcrumb({ message: PRIVATE_TEXT });
  Sentry.setExtra('request', PRIVATE_TEXT);
  Sentry.setTag('asset', PRIVATE_TEXT);
  Sentry.setUser({ username: PRIVATE_TEXT });
  Sentry.setContext('device', { name: PRIVATE_TEXT });
  Sentry.setContext('workout', { route: PRIVATE_TEXT });
  const error = new Error(`${PRIVATE_TEXT}\n    at read (/DCIM/Camera/IMG_0042.jpg:1:2)`, {
    cause: new Error(PRIVATE_TEXT),
  });
  error.name = PRIVATE_TEXT;

  await sendError(error);

  expect(envelopes).toHaveLength(1);
  expect(listLeakedValues()).toEqual([]);
});

it('sends nothing of a thrown object', async () => {
  await sendError({
    name: PRIVATE_TEXT,
    message: PRIVATE_TEXT,
    code: PRIVATE_TEXT,
    [PRIVATE_TEXT]: 1,
  });

  expect(envelopes).toHaveLength(1);
  expect(listLeakedValues()).toEqual([]);
});

it.each([
  [
    'iOS',
    '/private/var/containers/Bundle/Application/AB12/Pacepin.app/main.jsbundle',
    'main.jsbundle',
  ],
  ['Android', 'index.android.bundle', 'index.android.bundle'],
])("keeps the error's type, code and frames on %s", async (_platform, bundlePath, bundleName) => {
  const error = new ServiceError('storageFull', PRIVATE_TEXT);
  error.stack = `ServiceError: ${PRIVATE_TEXT}\n    at saveOutput (address at ${bundlePath}:1:52000)`;

  const event = await sendError(error);

  expect(event.exception.values).toMatchObject([
    {
      type: 'ServiceError',
      value: 'storageFull',
      stacktrace: { frames: [{ function: 'saveOutput', filename: `app:///${bundleName}` }] },
    },
  ]);
});

it('drops a message event', async () => {
  envelopes.length = 0;

  Sentry.captureEvent({ message: PRIVATE_TEXT });
  await Sentry.flush();

  expect(envelopes).toEqual([]);
});

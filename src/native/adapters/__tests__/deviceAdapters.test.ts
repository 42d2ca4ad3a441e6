import { createDeviceLocale } from '../createDeviceLocale';
import { createNetworkMonitor } from '../createNetworkMonitor';
import { createShareService } from '../createShareService';

it.each([
  [1, 'us', { firstWeekday: 0, unitSystem: 'imperial' }],
  [2, 'uk', { firstWeekday: 1, unitSystem: 'imperial' }],
  [7, 'metric', { firstWeekday: 6, unitSystem: 'metric' }],
])('converts calendar weekday %i and system %s', (firstWeekday, measurementSystem, expected) => {
  const module = {
    getPreferences: () => ({ firstWeekday, measurementSystem, uses24HourClock: true }),
  };

  expect(createDeviceLocale(module).getPreferences()).toMatchObject(expected);
});

it.each([
  ['wifi', true, { isConnectionExpensive: false }, 'wifi'],
  ['ethernet', true, { isConnectionExpensive: false }, 'wifi'],
  ['wifi', true, { isConnectionExpensive: true }, 'cellular'],
  ['cellular', true, { isConnectionExpensive: false }, 'cellular'],
  ['unknown', null, null, 'cellular'],
  ['none', false, null, 'offline'],
])('reports %s, connected %p, with %j as %s', async (type, isConnected, details, expected) => {
  const netInfo = { configure: jest.fn(), fetch: async () => ({ type, isConnected, details }) };

  expect(await createNetworkMonitor(netInfo).getNetworkType()).toBe(expected);
});

it('notifies a network listener of changes of type only', () => {
  const offline = { type: 'none', isConnected: false, details: null };
  const cellular = { type: 'cellular', isConnected: true, details: null };
  const addEventListener = handler => [offline, offline, cellular, cellular].forEach(handler);
  const listener = jest.fn();

  createNetworkMonitor({ configure: jest.fn(), addEventListener }).subscribe(listener);

  expect(listener.mock.calls).toEqual([['cellular']]);
});

it("turns off NetInfo's reachability requests", () => {
  const configure = jest.fn();

  createNetworkMonitor({ configure });

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('reports a share sheet with success %p as %s', async (success, status) => {
  const shareService = createShareService({ open: async () => ({ success }) }, 'ios');

  expect(
    await shareService.shareFile({ uri: 'file:///a.gpx', fileName: 'a.gpx', mimeType: 'text/xml' }),
  ).toEqual({ status });
});

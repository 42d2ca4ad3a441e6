import { screen } from '@testing-library/react-native';
import { openSettings, tapControl } from '../appFlows';
import { buildWorkout } from '../fixtures';
import { renderApp, type RenderAppOptions } from '../renderApp';

async function renderSettings(options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  await openSettings();
  return app;
}

test('the chosen units apply to the list after a restart', async () => {
  const { restartApp } = await renderSettings({ workouts: [buildWorkout()] });
  await tapControl('radio', 'Miles');
  await screen.findByRole('radio', { name: 'Miles', checked: true });
  await restartApp();
  expect(await screen.findByRole('button', { name: /^Hike, 4\.97 mi/ })).toBeVisible();
});

test('original downloads default to Wi-Fi only', async () => {
  await renderSettings();
  expect(await screen.findByRole('radio', { name: 'Wi-Fi only' })).toBeChecked();
});

test('the download policy persists', async () => {
  const { restartApp } = await renderSettings();
  await tapControl('radio', 'Always');
  await screen.findByText(/on mobile data too/);
  await restartApp();
  await openSettings();
  expect(await screen.findByRole('radio', { name: 'Always' })).toBeChecked();
});

test('without cloud originals an explanation replaces the download setting', async () => {
  await renderSettings({ platform: 'android' });
  expect(await screen.findByText(/Only photos and videos stored on this device/)).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Wi-Fi only' })).toBeNull();
});

test('a setting that cannot be saved is reported and keeps its value', async () => {
  const { services } = await renderSettings();
  services.storage.errors.setItem = 'storageFull';
  await tapControl('radio', 'Miles');
  await screen.findByText('Couldn’t save that setting. Try again.');
  expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
});

test('a permission row opens the system settings', async () => {
  const { services } = await renderSettings();
  await tapControl('button', /^Apple Health/);
  expect(services.healthSource.listCalls('openSettings')).toHaveLength(1);
});

test('the privacy text names the platform’s health store', async () => {
  await renderSettings({ platform: 'android' });
  await tapControl('button', /^Privacy/);
  expect(await screen.findByText(/heart rate from Health Connect/)).toBeVisible();
});

test('the terms name the platform’s store', async () => {
  await renderSettings();
  await tapControl('button', 'Terms of use');
  expect(await screen.findByText(/is charged through the App Store/)).toBeVisible();
});

test('the credits name GeoNames and its licence', async () => {
  await renderSettings();
  await tapControl('button', 'Licences and credits');
  expect(await screen.findByText(/geonames\.org.*CC BY 4\.0/)).toBeVisible();
});

test('a library expands to its licence text', async () => {
  await renderSettings();
  await tapControl('button', 'Licences and credits');
  await tapControl('button', /^@babel\/runtime/);
  expect(await screen.findByText(/Permission is hereby granted/)).toBeVisible();
});

test('the map provider’s notices can be read after a retry', async () => {
  const { services } = await renderSettings();
  services.mapTileSource.legalNotices = 'Notices of the map SDK';
  services.mapTileSource.failNextCall('getLegalNotices');
  await tapControl('button', 'Licences and credits');
  await tapControl('button', 'Try again');
  await tapControl('button', /^Google Maps SDK/);
  expect(await screen.findByText('Notices of the map SDK')).toBeVisible();
});

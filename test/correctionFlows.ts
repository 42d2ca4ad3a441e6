import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeAsset } from '../dev/media/FakeAsset';
import type { TestServices } from './createTestServices';
import { openWorkout, pressEnabledButton } from './exportFlows';
import { buildPhoto, buildRouteA, buildWorkout, toIsoTime } from './fixtures';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Its asset ID is `clockTime`, such as `08:30:00`. */
export function buildPhotoAt(clockTime: string, overrides: Partial<FakeAsset> = {}) {
  return buildPhoto({ assetId: clockTime, captureTime: toIsoTime(clockTime), ...overrides });
}

/** Unlocated photos one second apart, from 08:10. */
export function buildPhotoSeries(photoCount: number) {
  const startMs = Date.parse(toIsoTime('08:10:00'));
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({
      assetId: `photo-${index}`,
      captureTime: new Date(startMs + index * 1000).toISOString(),
    }),
  );
}

export async function openReview() {
  await openWorkout('workout-a');
  await pressEnabledButton(/^Fix locations/);
  await screen.findByRole('button', { name: 'Camera clock' });
}

/** Launches the app with a hike on Route A and opens its Corrections screen. */
export async function renderReview(options: RenderAppOptions) {
  const app = await renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': buildRouteA() },
    ...options,
  });
  await openReview();
  return app;
}

/** `time` is as the row shows it, such as `08:30`. */
export function findRow(time: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^(Photo|Video) at ${time}`) });
}

export async function toggleRow(time: string) {
  fireEvent.press(await findRow(time));
}

export async function confirmSelection() {
  await pressEnabledButton(/^(Apply to|Retry) /);
  await pressEnabledButton(/^Update locations?$/);
}

export async function applyAll() {
  await pressEnabledButton('Select all');
  await confirmSelection();
}

/** The stored latitude to four decimals, or null. */
export function readLatitude({ mediaLibrary }: TestServices, assetId: string) {
  const location = mediaLibrary.locations.getLocation(assetId);
  return location && Number(location.lat.toFixed(4));
}

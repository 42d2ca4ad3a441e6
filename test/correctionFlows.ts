import { fireEvent, screen } from '@testing-library/react-native';
import { openWorkout, pressEnabledButton } from './appFlows';
import type { TestServices } from './createTestServices';
import { buildPhoto, buildRouteA, buildWorkout, toIsoTime } from './fixtures';
import { renderApp, type RenderAppOptions } from './renderApp';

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

export async function openCorrections() {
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
  await openCorrections();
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

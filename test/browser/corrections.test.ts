import type { Page } from 'playwright-core';
import { DEVICE_SIZES } from '../../dev/preview/devices';
import { openPreview } from './openPreview';

const CAMERA_ASSET_IDS = [1, 2, 3, 4, 5, 6].map(number => `camera-hike/camera-${number}`);

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function applyMissingLocations(page: Page, expectedCount: number) {
  await pressButton(page, 'Select missing');
  await pressButton(page, new RegExp(`^Apply to ${expectedCount} `));
  await pressButton(page, 'Update locations');
  await page.getByText(`${expectedCount} locations updated`).waitFor();
}

function countLocatedItems(page: Page, assetIds: string[]) {
  return page.evaluate(
    ids => ids.filter(id => window.fakes.mediaLibrary.locations.getLocation(id)).length,
    assetIds,
  );
}

test('a new user goes from onboarding to corrected locations', async () => {
  const page = await openPreview({ onboarding: 'firstVisit' });
  await pressButton(page, 'Continue: Apple Health');
  await pressButton(page, 'Continue: Photos');
  await pressButton(page, 'See my workouts');
  await page.getByTestId('workout-showcase-hike').click();
  await pressButton(page, /^Fix locations/);

  await applyMissingLocations(page, 4);

  const writtenIds = await page.evaluate(() =>
    window.fakes.mediaLibrary.locations.writes.map(write => write.assetId),
  );
  expect(writtenIds).toEqual(
    ['missing-1', 'missing-2', 'cloud-video', 'rotated-video'].map(name => `showcase-hike/${name}`),
  );
});

test('a user fixes the camera clock, applies, reloads and undoes', async () => {
  const page = await openPreview({}, DEVICE_SIZES.tablet);
  await page.getByTestId('workout-camera-hike').click();
  await pressButton(page, /^Fix locations/);
  await pressButton(page, 'Fix clock');
  await pressButton(page, 'One hour earlier');
  for (let minute = 0; minute < 3; minute++) {
    await pressButton(page, 'One minute earlier');
  }
  await page.getByText('6 of 6 match').waitFor();
  await pressButton(page, 'Save clock');
  await applyMissingLocations(page, 6);

  await page.reload();
  await page.getByLabel('Settings', { exact: true }).click();
  expect(await countLocatedItems(page, CAMERA_ASSET_IDS)).toBe(6);
  await pressButton(page, /^Correction history/);
  await pressButton(page, /^Undo all/);
  await pressButton(page, 'Put back as before');
  await page.getByText('6 locations restored').waitFor();

  expect(await countLocatedItems(page, CAMERA_ASSET_IDS)).toBe(0);
});

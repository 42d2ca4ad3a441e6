import type { Page } from 'playwright-core';
import type { ScreenshotState } from '../ScreenshotState';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openReview(page: Page, workoutId = 'showcase-hike'): Promise<void> {
  const row = page.getByTestId(`workout-${workoutId}`);
  await page.getByTestId('workout-showcase-hike').hover();
  while ((await row.count()) === 0) {
    await page.mouse.wheel(0, 200);
  }
  await row.click();
  await pressButton(page, /^Fix locations/);
  await page.getByRole('button', { name: 'Camera clock', exact: true }).waitFor();
}

async function openConfirmation(page: Page): Promise<void> {
  await openReview(page);
  await pressButton(page, 'Select all');
  await pressButton(page, /^Apply to/);
}

async function applyAll(page: Page): Promise<void> {
  await openConfirmation(page);
  await pressButton(page, 'Update locations');
}

async function applyAndWait(page: Page): Promise<void> {
  await applyAll(page);
  await page.getByRole('alert').waitFor();
}

async function openHistoryEntries(page: Page): Promise<void> {
  await applyAndWait(page);
  await pressButton(page, 'Correction history');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await pressButton(page, /locations changed/);
}

async function openCameraClock(page: Page): Promise<void> {
  await openReview(page, 'camera-hike');
  await pressButton(page, 'Camera clock');
  await pressButton(page, 'One hour earlier');
  for (let minute = 0; minute < 3; minute++) {
    await pressButton(page, 'One minute earlier');
  }
}

async function openReviewQueue(page: Page): Promise<void> {
  await pressButton(page, 'Review missing locations');
  await pressButton(page, /^Review \d+ workout/);
}

export const states: ScreenshotState[] = [
  { name: 'corrections', prepare: openReview },
  {
    name: 'corrections-selected',
    prepare: async page => {
      await openReview(page);
      await pressButton(page, 'Select missing');
      await page.getByRole('checkbox', { name: / off,/ }).click();
    },
  },
  {
    name: 'corrections-last-rows',
    prepare: async page => {
      await openReview(page);
      await page.getByRole('checkbox').first().hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  { name: 'corrections-confirmation', prepare: openConfirmation },
  {
    name: 'corrections-progress',
    params: { writes: 'slow', items: 2000 },
    prepare: async page => {
      await applyAll(page);
      await page.getByText(/^400 of/).waitFor();
    },
  },
  { name: 'corrections-applied', prepare: applyAndWait },
  { name: 'corrections-failed', params: { writes: 'partialFailure' }, prepare: applyAndWait },
  { name: 'corrections-clock-hint', prepare: page => openReview(page, 'camera-hike') },
  { name: 'corrections-denied', params: { photos: 'denied' }, prepare: openReview },
  { name: 'corrections-limited', params: { photos: 'limited' }, prepare: openReview },
  { name: 'corrections-error', params: { photos: 'failing' }, prepare: openReview },
  {
    name: 'corrections-empty',
    prepare: async page => {
      await openReview(page);
      await page.evaluate(() => {
        const { assets } = window.fakes.mediaLibrary;
        const threeDaysAgoMs = Date.now() - 3 * 86_400_000;
        for (const { assetId } of assets.listVisibleSummaries(threeDaysAgoMs, Date.now())) {
          assets.deleteAsset(assetId);
        }
      });
      await page.getByText('No photos from this workout').waitFor();
    },
  },
  {
    name: 'corrections-locations-hidden',
    params: { platform: 'android', photos: 'locationUnreadable' },
    prepare: openReview,
  },
  {
    name: 'corrections-interrupted',
    params: { platform: 'android', writes: 'interrupted' },
    prepare: async page => {
      await applyAll(page);
      await page.waitForFunction(() => window.fakes.mediaLibrary.locations.writes.length > 0);
      await page.reload();
      await page.getByRole('button', { name: 'Restore' }).waitFor();
    },
  },
  { name: 'corrections-queue', prepare: openReviewQueue },
  {
    name: 'corrections-queue-end',
    params: { workouts: 2 },
    prepare: async page => {
      await openReviewQueue(page);
      await pressButton(page, 'Skip');
      await pressButton(page, 'Skip');
    },
  },
  { name: 'camera-clock', prepare: openCameraClock },
  {
    name: 'camera-clock-slider',
    prepare: async page => {
      await openCameraClock(page);
      await page.getByRole('radio', { name: 'Slide a photo' }).click();
    },
  },
  {
    name: 'correction-history-empty',
    prepare: async page => {
      await openReview(page);
      await pressButton(page, 'Correction history');
    },
  },
  { name: 'correction-history', prepare: openHistoryEntries },
  {
    name: 'correction-history-confirmation',
    prepare: async page => {
      await openHistoryEntries(page);
      await pressButton(page, /^Undo all/);
    },
  },
];

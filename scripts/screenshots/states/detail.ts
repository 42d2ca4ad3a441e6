import type { Page } from 'playwright-core';
import type { ScreenshotState } from '../ScreenshotState';

async function openDetail(page: Page, workoutId = 'showcase-hike'): Promise<void> {
  await page.getByTestId(`workout-${workoutId}`).click();
  await page.getByRole('button', { name: 'Fix locations' }).waitFor();
}

async function selectThumbnail(page: Page, namePattern: RegExp, index: number): Promise<void> {
  await openDetail(page);
  await page.getByRole('button', { name: namePattern }).nth(index).click();
}

async function openViewer(page: Page, namePattern: RegExp, index: number): Promise<void> {
  await selectThumbnail(page, namePattern, index);
  await page.getByRole('button', { name: /^Open (Photo|Video) at/ }).click();
}

export const states: ScreenshotState[] = [
  { name: 'detail', prepare: page => selectThumbnail(page, /^Photo at/, 3) },
  {
    name: 'detail-charts',
    prepare: async page => {
      await selectThumbnail(page, /^Photo at/, 3);
      await page.getByLabel('Heart rate chart').scrollIntoViewIfNeeded();
    },
  },
  { name: 'detail-no-route', prepare: page => openDetail(page, 'indoor-strength') },
  {
    name: 'detail-missing-metrics',
    params: { units: 'imperial' },
    prepare: page => openDetail(page, 'phone-walk'),
  },
  {
    name: 'detail-plain-map',
    params: { maps: 'noKey' },
    prepare: page => openDetail(page, 'long-ride'),
  },
  { name: 'detail-offline', params: { network: 'offline' }, prepare: openDetail },
  { name: 'detail-loading', params: { latency: 'slow' }, prepare: openDetail },
  { name: 'detail-errors', params: { routes: 'failing', photos: 'failing' }, prepare: openDetail },
  {
    name: 'detail-totals-error',
    params: { platform: 'android', latency: 'slow' },
    prepare: async page => {
      await page.evaluate(() => (window.fakes.healthSource.errors.getTotals = 'rateLimited'));
      await openDetail(page);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  {
    name: 'detail-consent',
    params: { platform: 'android', routes: 'needConsent', photos: 'denied' },
    prepare: openDetail,
  },
  { name: 'detail-no-thumbnails', params: { photos: 'noThumbnails' }, prepare: openDetail },
  {
    name: 'detail-full-map',
    prepare: async page => {
      await selectThumbnail(page, /^Photo at/, 2);
      await page.getByRole('button', { name: 'Open full-screen map' }).click();
    },
  },
  { name: 'viewer-photo', prepare: page => openViewer(page, /^Photo at/, 2) },
  { name: 'viewer-video', prepare: page => openViewer(page, /^Video at/, 0) },
];

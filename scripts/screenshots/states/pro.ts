import type { Page } from 'playwright-core';
import type { ScreenshotState } from '../ScreenshotState';

/** Opens each `workout-` test ID, and presses each other name as a button, in order. */
function createFlow(steps: string[], finalText: string | RegExp): (page: Page) => Promise<void> {
  return async page => {
    for (const step of steps) {
      const target = step.startsWith('workout-')
        ? page.getByTestId(step)
        : page
            .getByRole('button', { name: new RegExp(`^${step}`) })
            .or(page.getByLabel(step, { exact: true }));
      await target.filter({ visible: true }).last().click();
    }
    await page.getByText(finalText).filter({ visible: true }).first().waitFor();
  };
}

const HIKE = 'workout-showcase-hike';
const PAYWALL = ['Settings', 'See Pacepin Pro'];
const UPGRADE = ['Settings', 'Switch to lifetime'];
const GPX_REVIEW = [HIKE, 'Export GPX', 'Review and share'];
const ALBUMS = [HIKE, 'Link album'];

async function spendBothUnlocks(page: Page): Promise<void> {
  for (const workout of ['workout-city-run', 'workout-long-ride']) {
    await createFlow([workout, 'Unlock$', 'Unlock workout'], 'ready to export')(page);
    await page.reload();
  }
}

async function createExports(page: Page): Promise<void> {
  for (const workout of ['workout-city-run', HIKE]) {
    const steps = [workout, 'Export GPX', 'Review and share', 'Share full route'];
    await createFlow(steps, 'GPX file shared')(page);
    await page.reload();
  }
}

export const states: ScreenshotState[] = [
  { name: 'unlock', prepare: createFlow([HIKE, 'Unlock$'], 'unlocks left') },
  {
    name: 'unlock-none-left',
    prepare: async page => {
      await spendBothUnlocks(page);
      await createFlow([HIKE, 'Unlock$'], '0 of 2')(page);
    },
  },
  {
    name: 'unlock-failed',
    params: { storage: 'full' },
    prepare: createFlow([HIKE, 'Unlock$', 'Unlock workout'], 'No unlock was used'),
  },
  { name: 'paywall', prepare: createFlow(PAYWALL, 'Start free week') },
  {
    name: 'paywall-loading',
    params: { billing: 'slow' },
    prepare: createFlow(PAYWALL, 'Loading prices'),
  },
  {
    name: 'paywall-busy',
    params: { billing: 'slow' },
    prepare: createFlow([...PAYWALL, 'Start free week'], 'Start free week'),
  },
  {
    name: 'paywall-offline',
    params: { billing: 'offline' },
    prepare: createFlow(PAYWALL, 'Couldn’t get prices'),
  },
  {
    name: 'paywall-pending',
    params: { billing: 'pending' },
    prepare: createFlow([...PAYWALL, 'Start free week'], 'Payment pending'),
  },
  {
    name: 'paywall-subscriber',
    params: { pro: 'monthly' },
    prepare: createFlow(UPGRADE, 'One payment'),
  },
  {
    name: 'paywall-both-plans',
    params: { pro: 'monthly' },
    prepare: createFlow([...UPGRADE, 'Buy lifetime'], 'still running'),
  },
  {
    name: 'pro-settings-subscriber',
    params: { pro: 'monthly' },
    prepare: createFlow(['Settings'], 'Manage subscription'),
  },
  {
    name: 'pro-settings-offline',
    params: { billing: 'offline' },
    prepare: createFlow(['Settings'], 'last known plan'),
  },
  {
    name: 'gpx-options',
    params: { pro: 'lifetime' },
    prepare: createFlow([HIKE, 'Export GPX'], 'Include timestamps'),
  },
  {
    name: 'gpx-no-timestamps',
    params: { pro: 'lifetime', maps: 'noKey' },
    prepare: createFlow([HIKE, 'Export GPX', 'Include timestamps'], 'Activity sites'),
  },
  { name: 'gpx-review', params: { pro: 'lifetime' }, prepare: createFlow(GPX_REVIEW, /^Near /) },
  { name: 'album-picker', prepare: createFlow(ALBUMS, 'Wildlife') },
  { name: 'album-add-items', prepare: createFlow([...ALBUMS, 'New album'], 'Add to album') },
  { name: 'album-linked', prepare: createFlow([...ALBUMS, 'Alps, 3 items', 'Not now'], 'Unlink') },
  {
    name: 'album-new-directory',
    params: { platform: 'android' },
    prepare: createFlow([...ALBUMS, 'New album'], 'Unlink'),
  },
  {
    name: 'album-limited',
    params: { photos: 'limited' },
    prepare: createFlow(ALBUMS, 'need full photo access'),
  },
  {
    name: 'export-history',
    params: { pro: 'lifetime' },
    prepare: async page => {
      await createExports(page);
      await createFlow(['Settings', 'Export history'], 'GPX file')(page);
    },
  },
  {
    name: 'export-history-empty',
    prepare: createFlow(['Settings', 'Export history'], 'No exports yet'),
  },
];

import type { Page } from 'playwright-core';
import type { ScenarioParams } from '../../../dev/preview/scenario';
import type { ScreenshotState } from '../ScreenshotState';

function createTextState(name: string, params: ScenarioParams, text: string): ScreenshotState {
  return { name, params, prepare: page => page.getByText(text).first().waitFor() };
}

async function openFilterSheet(page: Page, activity: string): Promise<void> {
  await page.getByRole('button', { name: 'Filter workouts' }).click();
  await page.getByRole('checkbox', { name: activity }).click();
  await page.getByRole('switch', { name: 'Has route' }).click();
}

async function openMissingLocations(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Review missing locations' }).click();
}

export const states: ScreenshotState[] = [
  createTextState('workouts', {}, 'to place'),
  createTextState('workouts-empty', { library: 'empty' }, 'No workouts found'),
  createTextState(
    'workouts-denied',
    { platform: 'android', health: 'denied' },
    'No workouts found',
  ),
  createTextState('workouts-unavailable', { health: 'unavailable' }, 'isn’t available here'),
  createTextState(
    'workouts-update',
    { platform: 'android', health: 'updateRequired' },
    'an update',
  ),
  createTextState('workouts-locked', { health: 'locked' }, 'Couldn’t load your workouts'),
  createTextState('workouts-photos-limited', { photos: 'limited' }, 'Only the photos you selected'),
  createTextState('workouts-photos-denied', { photos: 'denied' }, 'Photo access is off'),
  createTextState('workouts-photos-failing', { photos: 'failing' }, 'Couldn’t check your photos'),
  createTextState('workouts-consent', { platform: 'android', routes: 'needConsent' }, 'to place'),
  {
    name: 'workouts-loading',
    params: { latency: 'slow' },
    prepare: page => page.getByRole('progressbar', { name: 'Loading workouts' }).waitFor(),
  },
  {
    name: 'workouts-not-connected',
    params: { onboarding: 'firstVisit' },
    prepare: page => page.getByRole('button', { name: 'Skip for now' }).click(),
  },
  {
    name: 'workouts-history-limited',
    params: { platform: 'android', health: 'historyLimited', workouts: 3 },
    prepare: page => page.getByText('Only recent workouts').scrollIntoViewIfNeeded(),
  },
  { name: 'workouts-filter', prepare: page => openFilterSheet(page, 'Hike') },
  {
    name: 'workouts-filtered',
    prepare: async page => {
      await openFilterSheet(page, 'Ride');
      await page.getByRole('button', { name: /^Show / }).click();
    },
  },
  {
    name: 'workouts-no-results',
    prepare: async page => {
      await openFilterSheet(page, 'Strength');
      await page.getByRole('button', { name: 'Done' }).click();
    },
  },
  { name: 'missing-locations', prepare: openMissingLocations },
];

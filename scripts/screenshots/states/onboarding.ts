import type { Page } from 'playwright-core';
import type { ScreenshotState } from '../ScreenshotState';

const FIRST_VISIT = { onboarding: 'firstVisit' } as const;

async function answerPrompts(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Continue: (Apple Health|Health Connect)/ }).click();
  await page.getByRole('button', { name: 'Continue: Photos' }).click();
  await page.getByRole('button', { name: 'See my workouts' }).waitFor();
}

export const states: ScreenshotState[] = [
  {
    name: 'onboarding',
    params: FIRST_VISIT,
    prepare: page => page.getByRole('button', { name: 'Continue: Apple Health' }).click(),
  },
  {
    name: 'onboarding-limited',
    params: { ...FIRST_VISIT, photos: 'limited' },
    prepare: answerPrompts,
  },
  {
    name: 'onboarding-denied',
    params: { ...FIRST_VISIT, platform: 'android', health: 'denied', photos: 'denied' },
    prepare: answerPrompts,
  },
];

import type { Page } from 'playwright-core';
import type { ScreenshotState } from '../ScreenshotState';

function openSettings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name }).click();
}

export const states: ScreenshotState[] = [
  { name: 'settings', prepare: openSettings },
  {
    name: 'settings-android',
    params: { platform: 'android', photos: 'limited', pro: 'monthly' },
    prepare: async page => {
      await openSettings(page);
      await page.getByText(/^Pacepin \d/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-privacy', prepare: page => openSettingsRow(page, 'Privacy') },
  { name: 'settings-terms', prepare: page => openSettingsRow(page, 'Terms of use') },
  {
    name: 'settings-licenses',
    prepare: async page => {
      await openSettingsRow(page, 'Licences and credits');
      await page.getByRole('button', { name: '@babel/runtime' }).click();
    },
  },
];

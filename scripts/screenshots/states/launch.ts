import type { Page } from 'playwright-core';
import type { ScreenshotState } from '../ScreenshotState';

const RENDER_ERROR_MESSAGE = 'Simulated render error';

async function restartWithDamagedRecord(page: Page): Promise<void> {
  await page.evaluate(() => window.fakes.storage.values.set('settings/damaged', '{'));
  await page.reload();
  await page.getByText('Some saved data couldn’t be read').waitFor();
}

async function openFailingMap(page: Page): Promise<void> {
  await page.evaluate(`window.fakes.mapTileSource.canLoadTiles = () => {
    throw new Error('${RENDER_ERROR_MESSAGE}');
  }; undefined`);
  const fallback = page.getByText('Something went wrong');
  // A split view shows the map, and therefore the fallback, without a press.
  await Promise.race([page.getByTestId('workout-showcase-hike').click(), fallback.waitFor()]);
  await fallback.waitFor();
}

export const states: ScreenshotState[] = [
  { name: 'launch-error', params: { storage: 'unreadable' } },
  { name: 'damaged-data', prepare: restartWithDamagedRecord },
  { name: 'error-boundary', prepare: openFailingMap, expectedError: RENDER_ERROR_MESSAGE },
];

import type { Page } from 'playwright-core';

/** Items of the showcase hike, by the name of their pin. */
export const SHOWCASE_ITEMS = {
  photo: 'Photo at 10:18',
  portraitPhoto: 'Photo at 11:47',
  photoBeforeStart: 'Photo at 08:11',
  cloudPhoto: 'Photo at 11:20',
  video: 'Video at 09:53',
  cloudVideo: 'Video at 10:55',
  rotatedVideo: 'Video at 12:44',
};

/** Without `itemName`, it opens the workout's first item. */
export async function openEditor(page: Page, itemName?: string, workoutId = 'showcase-hike') {
  await page.getByTestId(`workout-${workoutId}`).click();
  if (itemName) {
    // Pins can overlap, and the pager mounts only its visible thumbnails.
    await page.getByRole('button', { name: `Pin: ${itemName}` }).dispatchEvent('click');
  }
  await pressControl(page, 'button', 'Create overlay');
  await waitForOverlay(page);
}

export async function waitForOverlay(page: Page) {
  await page.getByTestId('overlay-frame').waitFor({ state: 'attached' });
  await page.getByText('Loading map…').waitFor({ state: 'detached' });
}

export function pressControl(
  page: Page,
  role: 'button' | 'radio' | 'checkbox' | 'switch',
  name: string,
) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();
}

/** Does nothing in a landscape window, which shows every section. */
export async function openSection(page: Page, name: string) {
  const tab = page.getByRole('tab', { name, exact: true });
  if (await tab.isVisible()) {
    await tab.click();
  }
}

export async function openReview(page: Page) {
  await pressControl(page, 'button', 'Save');
  await page.getByText('Resolution').waitFor();
}

export async function saveOverlay(page: Page) {
  await openReview(page);
  await pressControl(page, 'button', 'Save to library');
  await page.getByText(/saved to your library/).waitFor({ timeout: 120_000 });
}

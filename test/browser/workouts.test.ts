import { openPreview } from './openPreview';

const ROW_SELECTOR = '[role=button][data-testid^="workout-"]';

async function openLargeLibrary() {
  const page = await openPreview({ library: 'large' });
  await page.getByText('Your routes know where you were.').waitFor();
  return page;
}

test('a library of 5,000 workouts mounts about one screen of rows', async () => {
  const page = await openLargeLibrary();
  const rowCount = await page.locator(ROW_SELECTOR).count();
  expect(rowCount).toBeGreaterThan(4);
  expect(rowCount).toBeLessThan(25);
});

test('a filter chosen far down the list shows the newest match', async () => {
  const page = await openLargeLibrary();
  await page.getByTestId('workout-list').evaluate(list => (list.scrollTop = 50_000));
  await page.getByRole('button', { name: 'Filter workouts' }).click();
  await page.getByRole('checkbox', { name: 'Ride' }).click();
  await page.getByRole('button', { name: /^Show / }).click();
  await page.getByTestId('workout-long-ride').waitFor();
  expect((await page.getByTestId('workout-long-ride').boundingBox()).y).toBeLessThan(300);
});

test('changing the filter repeatedly while rows lay out raises no page error', async () => {
  const page = await openPreview();
  await page.getByRole('button', { name: 'Filter workouts' }).click();
  for (const activity of ['Strength', 'Strength', 'Ride', 'Ride', 'Hike']) {
    await page.getByRole('checkbox', { name: activity }).click();
  }
  await page.getByRole('button', { name: /^Show / }).click();

  await page.getByTestId('workout-city-run').waitFor({ state: 'hidden' });
  expect(await page.getByTestId('workout-showcase-hike').isVisible()).toBe(true);
});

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

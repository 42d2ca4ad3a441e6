import { readFile } from 'node:fs/promises';
import { openPreview } from './openPreview';

test('a free user unlocks a workout and downloads its route as well-formed GPX', async () => {
  const page = await openPreview();
  await page.getByTestId('workout-showcase-hike').click();
  await page.getByRole('button', { name: 'Export GPX' }).click();
  await page.getByRole('button', { name: 'Unlock workout' }).click();
  await page.getByRole('button', { name: 'Review and share' }).click();
  await page
    .getByText(/^Near /)
    .first()
    .waitFor();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share full route' }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^workout-\d{4}-\d{2}-\d{2}\.gpx$/);
  const counts = await page.evaluate(text => {
    const gpx = new DOMParser().parseFromString(text, 'application/xml');
    const countElements = (selector: string) => gpx.querySelectorAll(selector).length;
    return {
      errorCount: countElements('parsererror'),
      pointCount: countElements('gpx > trk > trkseg > trkpt'),
      completePointCount: countElements('trkpt > ele + time'),
    };
  }, await readFile(await download.path(), 'utf8'));
  expect(counts.errorCount).toBe(0);
  expect(counts.pointCount).toBeGreaterThan(1000);
  expect(counts.completePointCount).toBe(counts.pointCount);
});

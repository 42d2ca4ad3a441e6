import { DEVICE_SIZES } from '../../dev/preview/devices';
import { openPreview } from './openPreview';

test('an open sheet stays on the bottom edge when a tablet rotates', async () => {
  const { width, height } = DEVICE_SIZES.tablet;
  const page = await openPreview({}, { width: height, height: width });
  await page.getByRole('button', { name: 'Filter workouts' }).click();
  const lastButton = page.getByRole('button', { name: 'Reset' });
  await page.getByRole('checkbox', { name: 'Ride' }).click();

  await page.setViewportSize(DEVICE_SIZES.tablet);
  await lastButton.click({ trial: true });

  const box = await lastButton.boundingBox();
  expect(height - (box.y + box.height)).toBeGreaterThan(0);
  expect(height - (box.y + box.height)).toBeLessThan(50);
});

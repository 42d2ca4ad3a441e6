import { screen } from '@testing-library/react-native';
import { confirmSelection, readLatitude, renderReview, toggleRow } from '../correctionFlows';
import { buildPhotoAt } from '../fixtures';

test('acceptance check 10: of 4 items, only the 3 selected and confirmed get new locations', async () => {
  const media = ['08:30:00', '09:00:00', '09:30:00', '09:45:00'].map(time => buildPhotoAt(time));
  const { services } = await renderReview({ media });

  await toggleRow('08:30');
  await toggleRow('09:30');
  await toggleRow('09:45');
  await confirmSelection();
  await screen.findByText('3 locations updated');

  const latitudes = media.map(({ assetId }) => readLatitude(services, assetId));
  expect(latitudes).toEqual([10.018, null, 10.054, 10.063]);
  expect(services.mediaLibrary.locations.writes).toHaveLength(3);
});

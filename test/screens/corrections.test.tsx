import { fireEvent, screen } from '@testing-library/react-native';
import { ItemSummary } from '../../src/components/corrections/ItemSummary';
import type { MapLine } from '../../src/services/MapView';
import { pressEnabledButton } from '../appFlows';
import {
  buildPhotoSeries,
  confirmSelection,
  findRow,
  readLatitude,
  renderReview,
  toggleRow,
} from '../correctionFlows';
import {
  buildPhoto,
  buildPhotoAt,
  buildRouteA,
  buildRoutePoint,
  buildWorkout,
  toIsoTime,
} from '../fixtures';
import { flushUpdates, renderApp } from '../renderApp';
import { buildThreeHikes } from '../workoutFixtures';

const MIXED_MEDIA = [
  buildPhotoAt('08:30:00'),
  buildPhotoAt('09:00:00', { lat: 10.04, lon: 20 }),
  buildPhotoAt('09:30:00', { lat: 10.0541, lon: 20 }),
  buildPhotoAt('09:45:00', {
    locationAccess: 'readOnly',
    locationRestriction: 'unsupportedFormat',
  }),
  buildPhotoAt('10:01:00'),
];

/** Route A, then one more point at 12:00, with a photo at 11:00. */
function renderGapReview(lastLat: number) {
  return renderReview({
    workouts: [buildWorkout({ end: toIsoTime('12:00:00') })],
    routes: {
      'workout-a': [...buildRouteA(), buildRoutePoint({ t: toIsoTime('12:00:00'), lat: lastLat })],
    },
    media: [buildPhotoAt('08:30:00'), buildPhotoAt('11:00:00')],
  });
}

describe('rows', () => {
  test.each([
    ['08:30', 'Missing, Now: no location, Route: 10.0180, 20.0000'],
    ['09:00', '445 m off, Now: 10.0400, 20.0000, Route: 10.0360, 20.0000'],
    ['09:30', 'On route · 11 m'],
    ['09:45', 'Read-only, Now: no location, This format can’t be changed safely'],
    ['10:01', 'Outside workout, Now: no location, Taken 1 min after you finished'],
  ])('the row at %s reads "%s"', async (time, text) => {
    await renderReview({ media: MIXED_MEDIA });
    expect(await findRow(time)).toHaveAccessibleName(new RegExp(text));
  });

  test('field case 4: a photo after the end has no proposal, and one past the margin no row', async () => {
    await renderReview({ media: ['10:00:00', '10:02:00', '10:02:01'].map(t => buildPhotoAt(t)) });

    expect(await findRow('10:00')).toHaveAccessibleName(/Route: 10.0720/);
    expect(await findRow('10:02')).toBeDisabled();
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('field case 6: a photo in a long gap is estimated, and "Select missing" skips it', async () => {
    await renderGapReview(10.108);
    await pressEnabledButton('Select missing');

    expect(await findRow('08:30')).toBeChecked();
    expect(await findRow('11:00')).not.toBeChecked();
    expect(await findRow('11:00')).toHaveAccessibleName(/Estimated.*No GPS for 2 h around/);
  });

  test('field case 6: a photo in a gap without movement is not estimated', async () => {
    await renderGapReview(10.0722);
    await pressEnabledButton('Select missing');

    expect(await findRow('11:00')).toBeChecked();
  });

  test('field case 9: a hidden location is unavailable until the permission is granted', async () => {
    const { services } = await renderReview({
      platform: 'android',
      media: [buildPhotoAt('08:30:00', { lat: 10.018, lon: 20 })],
      prepare: fakes => (fakes.mediaLibrary.assets.canReadLocations = false),
    });
    expect(await findRow('08:30')).toHaveAccessibleName(/Location unknown/);
    expect(await findRow('08:30')).toBeDisabled();

    await pressEnabledButton('Allow');

    expect(await screen.findByText('On route · 0 m')).toBeOnTheScreen();
    expect(services.mediaLibrary.locations.writes).toEqual([]);
  });

  test.each([
    [-30.5, -60.25],
    [-0.5, -0.25],
  ])('field case 10: a row no longer differs after (%f, %f) is written', async (lat, lon) => {
    const points = ['08:00:00', '10:00:00'].map(t =>
      buildRoutePoint({ t: toIsoTime(t), lat, lon }),
    );
    const { services } = await renderReview({
      routes: { 'workout-a': points },
      media: [buildPhotoAt('08:30:00', { lat: -lat, lon: -lon })],
    });

    await toggleRow('08:30');
    await confirmSelection();

    await screen.findByText('Nothing left to fix here.');
    expect(services.mediaLibrary.locations.getLocation('08:30:00')).toEqual({ lat, lon });
  });
});

describe('selection', () => {
  test('nothing is selected at first', async () => {
    await renderReview({ media: MIXED_MEDIA });
    await findRow('08:30');
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('"Select all" takes each selectable item, and "Clear all" drops them', async () => {
    await renderReview({ media: MIXED_MEDIA });
    await pressEnabledButton('Select all');
    await screen.findByText('3 selected');
    await pressEnabledButton('Clear all');
    expect(await screen.findByText('0 selected')).toBeOnTheScreen();
  });

  test('a selected item that gets a location elsewhere is deselected', async () => {
    const { services } = await renderReview({ media: MIXED_MEDIA });
    await toggleRow('08:30');

    services.mediaLibrary.locations.editExternally('08:30:00', { lat: 1, lon: 2 });

    await screen.findByText('Now: 1.0000, 2.0000');
    expect(await findRow('08:30')).not.toBeChecked();
  });

  test('a toggle among 2,000 items renders one of the few mounted rows', async () => {
    await renderReview({ media: buildPhotoSeries(2000) });
    const [, secondRow] = await screen.findAllByRole('checkbox');
    await flushUpdates();
    // An element's props keep their identity until its parent renders again.
    const listRowProps = () => screen.UNSAFE_getAllByType(ItemSummary).map(row => row.props);
    const propsBefore = new Set(listRowProps());

    fireEvent.press(secondRow);
    await screen.findByText('1 selected');

    expect(propsBefore.size).toBeLessThan(40);
    expect(listRowProps().filter(props => !propsBefore.has(props))).toHaveLength(1);
  });
});

describe('map', () => {
  const getMapProps = () => screen.getByTestId('map-view').props;

  test('a dashed line joins the route position to the current location', async () => {
    await renderReview({ media: MIXED_MEDIA });
    await findRow('09:00');

    const [line] = getMapProps().lines.filter(({ isDashed }: MapLine) => isDashed);
    expect(line.coordinates).toEqual([
      { lat: expect.closeTo(10.036), lon: 20 },
      { lat: 10.04, lon: 20 },
    ]);
  });

  test('a location on another continent leaves the camera on the route', async () => {
    await renderReview({ media: [buildPhotoAt('08:30:00', { lat: -33.9, lon: 151.2 })] });
    await findRow('08:30');

    expect(getMapProps().region.center.lat).toBeCloseTo(10.036);
  });
});

describe('states', () => {
  test('denied photo access leads to system settings', async () => {
    const { services } = await renderReview({ mediaAccess: 'denied' });
    await screen.findByText('Pacepin can’t see your photos');
    await pressEnabledButton('Open Settings');
    expect(services.mediaLibrary.listCalls('openSettings')).toHaveLength(1);
  });

  test('limited access offers to add photos', async () => {
    await renderReview({
      media: MIXED_MEDIA,
      mediaAccess: 'limited',
      prepare: fakes => (fakes.mediaLibrary.pickerAssetIds = ['08:30:00']),
    });
    await screen.findByText('No photos from this workout');
    await pressEnabledButton('Manage');
    expect(await findRow('08:30')).toBeOnTheScreen();
  });

  test('a library error can be retried', async () => {
    const { services } = await renderReview({
      media: MIXED_MEDIA,
      prepare: fakes => (fakes.mediaLibrary.errors.listAssets = 'timeout'),
    });
    await screen.findByText('Couldn’t load your photos');
    services.mediaLibrary.errors = {};
    await pressEnabledButton('Try again');
    expect(await findRow('08:30')).toBeOnTheScreen();
  });
});

describe('library review', () => {
  async function startLibraryReview() {
    const media = ['01', '02', '03'].map(day =>
      buildPhoto({ assetId: day, captureTime: `2025-06-${day}T08:30:00Z` }),
    );
    const app = await renderApp({ ...buildThreeHikes(), media });
    await pressEnabledButton('Review missing locations');
    await pressEnabledButton('Review 3 workouts');
    await screen.findByText('1 of 3');
    return app;
  }

  test('it steps through each workout and ends', async () => {
    const { services } = await startLibraryReview();

    await toggleRow('08:30');
    await confirmSelection();
    await pressEnabledButton('Next');
    await screen.findByText('2 of 3');
    await pressEnabledButton('Skip');
    await screen.findByText('3 of 3');
    await toggleRow('08:30');
    await confirmSelection();
    await pressEnabledButton('Finish');

    await screen.findByText('Review finished');
    expect(['03', '02', '01'].map(id => readLatitude(services, id))).toEqual([
      10.018,
      null,
      10.018,
    ]);
  });

  test('a workout whose route fails can be skipped', async () => {
    const { services } = await startLibraryReview();
    services.healthSource.errors.getRoute = 'unknown';
    services.healthSource.setWorkouts(buildThreeHikes().workouts);
    await flushUpdates();

    await screen.findByText('Couldn’t load the route');
    await pressEnabledButton('Skip');

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { tapControl } from '../appFlows';
import { renderApp } from '../renderApp';
import { buildDailyPhotos, buildDailyWorkouts } from '../workoutFixtures';

const [hike, run, ride, yoga] = buildDailyWorkouts(4);

/** Only the hike has a photo, and only the yoga session has no route. */
async function openFilterSheet() {
  await renderApp({
    workouts: [
      { ...hike, id: 'hike' },
      { ...run, id: 'run', activityType: 'running' },
      { ...ride, id: 'ride', activityType: 'cycling' },
      { ...yoga, id: 'yoga', activityType: 'yoga', hasRoute: false },
    ],
    media: buildDailyPhotos(1),
  });
  await screen.findByRole('button', { name: /^Hike.*1 photo/ });
  await tapControl('button', 'Filter workouts');
}

/** The open sheet hides the list from assistive technology, and recycling reorders the rows. */
function listRowIds() {
  return screen
    .queryAllByTestId(/^workout-(hike|run|ride|yoga)$/, { includeHiddenElements: true })
    .map(row => row.props.testID.replace('workout-', ''))
    .sort();
}

test('several activities can be selected', async () => {
  await openFilterSheet();
  await tapControl('checkbox', 'Run');
  await tapControl('checkbox', 'Ride');
  await screen.findByRole('button', { name: 'Show 2 workouts' });
  await waitFor(() => expect(listRowIds()).toEqual(['ride', 'run']));
});

test('"Has route" hides indoor workouts', async () => {
  await openFilterSheet();
  await tapControl('switch', 'Has route');
  await screen.findByRole('button', { name: 'Show 3 workouts' });
  await waitFor(() => expect(listRowIds()).toEqual(['hike', 'ride', 'run']));
});

test('"Has media" keeps workouts with a matched item', async () => {
  await openFilterSheet();
  await tapControl('switch', 'Has media');
  await screen.findByRole('button', { name: 'Show 1 workout' });
  await waitFor(() => expect(listRowIds()).toEqual(['hike']));
});

test('pressing an active filter removes only that filter', async () => {
  await openFilterSheet();
  await tapControl('checkbox', 'Run');
  await tapControl('switch', 'Has route');
  await tapControl('button', 'Show 1 workout');
  await tapControl('button', 'Remove filter: Run');
  await screen.findByTestId('workout-hike');
  expect(listRowIds()).toEqual(['hike', 'ride', 'run']);
});

test('a filter with no results offers to clear it', async () => {
  await openFilterSheet();
  await tapControl('checkbox', 'Yoga');
  await tapControl('switch', 'Has route');
  await tapControl('button', 'Done');
  await screen.findByText('No workouts match');
  await tapControl('button', 'Clear filters');
  await screen.findByTestId('workout-hike');
  expect(listRowIds()).toEqual(['hike', 'ride', 'run', 'yoga']);
});

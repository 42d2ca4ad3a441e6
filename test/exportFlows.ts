import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';
import { buildRouteA, buildWorkout } from './fixtures';

/** Route A on 1, 2 and 3 June 2025, as the workouts `a`, `b` and `c`. */
export function buildThreeHikes() {
  const workouts = ['a', 'b', 'c'].map((id, index) =>
    buildWorkout({
      id,
      start: `2025-06-0${index + 1}T08:00:00Z`,
      end: `2025-06-0${index + 1}T10:00:00Z`,
    }),
  );
  const routes = Object.fromEntries(
    workouts.map(({ id, start }) => [id, buildRouteA(Date.parse(start))]),
  );
  return { workouts, routes };
}

/** The data of each stored record of a format. */
export function readStoredRecords({ storage }: TestServices, formatName: string) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(`${formatName}/`))
    .flatMap(([, text]) => JSON.parse(text).data);
}

export async function pressEnabledButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function waitUntilAbsent(text: string | RegExp) {
  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

export async function openWorkout(workoutId: string) {
  fireEvent.press(await screen.findByTestId(`workout-${workoutId}`));
}

export async function openSettings() {
  fireEvent.press(await screen.findByLabelText('Settings'));
}

/** Starts and ends on the Workouts list. */
export async function spendUnlock(workoutId: string) {
  await openWorkout(workoutId);
  await pressEnabledButton('Unlock');
  await pressEnabledButton('Unlock workout');
  await screen.findByText('Unlocked');
  await waitUntilAbsent('Unlock this hike');
  await pressEnabledButton('Back');
}

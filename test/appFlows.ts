import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { TestServices } from './createTestServices';

/** The data of each stored record of a format. */
export function readStoredRecords({ storage }: TestServices, formatName: string) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(`${formatName}/`))
    .flatMap(([, text]) => JSON.parse(text).data);
}

export async function pressEnabledButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Goes through the whole press sequence, as a finger does. */
export async function tapControl(role: Role, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function waitUntilAbsent(text: string | RegExp) {
  // Compares a count, because each failed poll would take seconds to print an element.
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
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

import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test.each([
  ['ios', 'Apple Health'],
  ['android', 'Health Connect'],
] as const)(
  'acceptance check 1: a fresh install with health access and no workouts shows the empty state (%s)',
  async (platform, providerName) => {
    await renderApp({ platform, isOnboarded: false });
    await userEvent.press(screen.getByRole('button', { name: `Continue: ${providerName}` }));
    await screen.findByLabelText(`${providerName} is set up`);
    await userEvent.press(screen.getByRole('button', { name: 'Skip for now' }));
    expect(await screen.findByText('No workouts found in your health data.')).toBeVisible();
  },
);

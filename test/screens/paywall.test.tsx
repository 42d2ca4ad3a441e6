import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEVICE_SIZES } from '../../dev/preview/devices';
import { openSettings, pressEnabledButton } from '../appFlows';
import { flushUpdates, renderApp, setAppState, setWindowSize } from '../renderApp';

async function openPaywall(options = {}, buttonName = 'See Pacepin Pro') {
  const { services } = await renderApp(options);
  await openSettings();
  await pressEnabledButton(buttonName);
  return services.billing;
}

async function renderSettings(options = {}) {
  const { services } = await renderApp(options);
  await openSettings();
  await screen.findByText('Restore purchases');
  return services.billing;
}

describe('Paywall', () => {
  test('shows the store’s prices and the trial', async () => {
    await openPaywall();
    expect(
      await screen.findByRole('radio', { name: /Monthly, \$2.99, 1 week free/ }),
    ).toBeChecked();
    expect(screen.getByRole('radio', { name: /Lifetime, \$29.99/ })).not.toBeChecked();
  });

  test('mentions no trial to a user who is not eligible', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.account.isTrialEligible = false) });
    await screen.findByRole('button', { name: 'Subscribe' });
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('buys the selected offer and closes', async () => {
    const billing = await openPaywall();
    fireEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
    await pressEnabledButton('Buy lifetime');
    expect(await screen.findByRole('heading', { name: 'Pacepin Pro' })).toBeOnTheScreen();
    expect(billing.account.ownedProducts).toEqual(['lifetime']);
  });

  test('keeps the selected offer when the device rotates', async () => {
    await openPaywall();
    fireEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
    setWindowSize(DEVICE_SIZES.landscape);
    expect(await screen.findByRole('radio', { name: /Lifetime/ })).toBeChecked();
  });

  test('disables its buttons while the store is slow', async () => {
    const billing = await openPaywall();
    billing.suspendCalls('purchase');
    await pressEnabledButton('Start free week');
    expect(screen.getByRole('button', { name: 'Start free week' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /Lifetime/ })).toBeDisabled();
  });

  test('a purchase that finishes after closing grants Pro and closes nothing else', async () => {
    const billing = await openPaywall();
    const resumePurchase = billing.suspendCalls('purchase');
    await pressEnabledButton('Start free week');
    await pressEnabledButton('Close');
    await pressEnabledButton(/^Export history/);
    resumePurchase();
    await screen.findByText('Welcome to Pacepin Pro.');
    expect(screen.getByText('No exports yet')).toBeOnTheScreen();
  });

  test('offers a retry when the store is offline', async () => {
    const billing = await openPaywall({ prepare: fakes => (fakes.billing.mode = 'offline') });
    await screen.findByText('Couldn’t get prices from the store');
    billing.mode = 'succeed';
    await pressEnabledButton('Try again');
    expect(await screen.findByText('$2.99')).toBeOnTheScreen();
  });

  test('reports a failed purchase', async () => {
    const billing = await openPaywall();
    billing.failNextCall('purchase', 'offline');
    await pressEnabledButton('Start free week');
    expect(await screen.findByText(/purchase didn’t finish. You’re offline/)).toBeOnTheScreen();
  });

  test('a cancelled purchase changes nothing and says nothing', async () => {
    await openPaywall({ prepare: fakes => (fakes.billing.mode = 'cancel') });
    await pressEnabledButton('Start free week');
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Start free week' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a pending purchase grants Pro only once it is approved', async () => {
    const billing = await openPaywall({ prepare: fakes => (fakes.billing.mode = 'pending') });
    await pressEnabledButton('Start free week');
    await screen.findByText('Payment pending');
    expect(screen.queryByText('You have Pro')).toBeNull();

    billing.approvePendingPurchase();
    await screen.findByText('You have Pro');
    expect(screen.queryByText('Payment pending')).toBeNull();
  });

  test('a subscriber who buys lifetime is told that the subscription continues', async () => {
    const billing = await openPaywall({ ownedProducts: ['monthly'] }, 'Switch to lifetime');
    await pressEnabledButton('Buy lifetime');
    expect(await screen.findByText('Your subscription is still running')).toBeOnTheScreen();
    expect(billing.account.ownedProducts).toEqual(['monthly', 'lifetime']);

    await flushUpdates();
    await pressEnabledButton('Manage subscription');
    await waitFor(() => expect(billing.listCalls('openManageSubscription')).toHaveLength(1));
  });

  test.each([
    ['Terms', /^Terms/],
    ['Privacy', /^Privacy/],
  ])('links to %s', async (label, heading) => {
    await openPaywall();
    await pressEnabledButton(label);
    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('Pro in Settings', () => {
  test('Restore says when there is nothing to restore', async () => {
    await renderSettings();
    await pressEnabledButton('Restore purchases');
    expect(await screen.findByText(/no Pro purchase to restore/)).toBeOnTheScreen();
  });

  test('the plan is read again when the app returns to the foreground', async () => {
    const billing = await renderSettings({ ownedProducts: ['monthly'] });
    billing.account.ownedProducts = [];
    await setAppState('active');
    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test('an unreachable store keeps Pro and offers a retry', async () => {
    const billing = await renderSettings({ ownedProducts: ['monthly'] });
    billing.mode = 'offline';
    await setAppState('active');
    await screen.findByText(/Couldn’t reach the store/);
    expect(screen.getByRole('heading', { name: 'Pacepin Pro' })).toBeOnTheScreen();

    billing.mode = 'succeed';
    await pressEnabledButton('Try again');
    await flushUpdates();
    expect(screen.queryByText(/Couldn’t reach the store/)).toBeNull();
  });
});

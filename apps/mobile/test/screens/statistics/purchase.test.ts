import { screen } from '@testing-library/react-native';
import {
  getButton,
  openTab,
  pressButton,
  pressDialogButton,
  waitUntilIdle,
} from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';

const UNLOCK_BUTTON = 'Unlock · 4,99 €';

const queryTotals = () => screen.queryByLabelText('1 concert in 2023');

async function openStatistics(store = 'available') {
  const context = await renderApp({ events: [{}], device: { store } });
  await openTab('Statistics');
  return context;
}

async function confirmPurchase() {
  await pressButton(UNLOCK_BUTTON);
  await pressDialogButton('Buy');
}

test("the locked screen shows an example instead of the user's numbers", async () => {
  await openStatistics();

  expect(screen.getByText('Example')).toBeOnTheScreen();
  expect(queryTotals()).toBeNull();
});

test('Unlock is busy while the price loads', async () => {
  await openStatistics('unresponsive');

  expect(getButton('Unlock')).toBeBusy();
});

test('Export CSV starts the purchase, which unlocks the statistics', async () => {
  await openStatistics();

  await pressButton('Export CSV');
  await pressDialogButton('Buy');

  expect(queryTotals()).toBeOnTheScreen();
});

test('a running purchase cannot be started again', async () => {
  const { dialogs } = await openStatistics();

  await pressButton(UNLOCK_BUTTON);
  await pressButton('Export CSV');

  expect(getButton(UNLOCK_BUTTON)).toBeBusy();
  expect(dialogs.openDialogs.getValue()).toHaveLength(1);
});

test('a cancelled purchase is silent', async () => {
  await openStatistics();

  await pressButton(UNLOCK_BUTTON);
  await pressDialogButton('Cancel');

  expect(getButton(UNLOCK_BUTTON)).toBeEnabled();
  expect(screen.queryByText(/try again|went wrong/i)).toBeNull();
});

test('a failed purchase is reported', async () => {
  await openStatistics('failed');

  await confirmPurchase();

  expect(screen.getByText('The purchase didn’t go through. Try again.')).toBeOnTheScreen();
});

test('a deferred purchase unlocks once it is approved', async () => {
  const { store } = await openStatistics('deferred');
  await confirmPurchase();
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await store.completePurchase();
  await waitUntilIdle();

  expect(queryTotals()).toBeOnTheScreen();
});

test('Restore without a purchase says so', async () => {
  await openStatistics();

  await pressButton('Restore');

  expect(screen.getByText('Nothing to restore for this store account.')).toBeOnTheScreen();
});

test('the price loads on a retry after the store was unreachable', async () => {
  const { store } = await openStatistics('unreachable');
  expect(screen.getByText('Couldn’t reach the store')).toBeOnTheScreen();
  store.fetchPrice = async () => '£3.99';

  await pressButton('Try again');

  expect(getButton('Unlock · £3.99')).toBeEnabled();
});

test('the statistics stay unlocked after a restart with an unreachable store', async () => {
  const context = await openStatistics('owned');
  jest.spyOn(context.store, 'listPurchases').mockRejectedValue(new Error('unreachable'));

  screen.unmount();
  await launchApp(context);
  await openTab('Statistics');

  expect(queryTotals()).toBeOnTheScreen();
});

test.each([
  ['available', 'Locked'],
  ['owned', 'Unlocked'],
])('Settings shows a product that is %s as %s', async (store, expectedStatus) => {
  await renderApp({ device: { store } });

  await openTab('Settings');

  expect(getButton(`Statistics, ${expectedStatus}`)).toBeOnTheScreen();
});

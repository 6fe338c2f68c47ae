import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/domain/sync/apiError';
import { getButton, openTab, pressButton, pressDialogButton } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { createSignedInDevice } from '../../support/signedInDevice';

const EVENT_LABEL = /^Juno Vale, Harbour Hall/;

async function signInFromSettings() {
  await openTab('Settings');
  await pressButton(/^Sign in, Sync/);
  await pressButton('Sign in with Apple');
}

async function chooseAccountAction(rowName, dialogButtonName) {
  await openTab('Settings');
  await pressButton(rowName);
  await pressDialogButton(dialogButtonName);
}

test('signing in offers to merge the local events, with their count', async () => {
  await renderApp({ events: [{}, { artistNames: ['Ferro'] }] });

  await signInFromSettings();

  expect(screen.getByText('Add 2 concerts to your account?')).toBeOnTheScreen();
});

test('a declined merge can be done later in Settings', async () => {
  await renderApp({ events: [{}] });
  await signInFromSettings();
  await pressDialogButton('Not now');
  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();

  await chooseAccountAction('Add to my account', 'Add to my account');
  await openTab('Concerts');

  expect(getButton(EVENT_LABEL)).toBeOnTheScreen();
});

test("signing out hides the account's events", async () => {
  await launchApp(await createSignedInDevice());

  await chooseAccountAction('Sign out', 'Sign out');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test('a pending event is still there after signing out and in again', async () => {
  const context = await createSignedInDevice();
  context.syncApi.pullChanges.mockRejectedValue(new ApiError('unreachable', 'offline'));
  await launchApp(context);
  await chooseAccountAction('Sign out', 'Sign out');

  await signInFromSettings();

  expect(getButton(/, Pending$/)).toBeOnTheScreen();
});

test('deleting the account can keep its events on the phone', async () => {
  await launchApp(await createSignedInDevice());

  await chooseAccountAction('Delete account', 'Delete, keep on this phone');

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  expect(getButton(EVENT_LABEL)).toBeOnTheScreen();
});

test('deleting everything leaves an empty list', async () => {
  await launchApp(await createSignedInDevice());

  await chooseAccountAction('Delete account', 'Delete everything');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test('a failed deletion says so and stays signed in', async () => {
  const context = await launchApp(await createSignedInDevice());
  context.accountApi.deleteAccount.mockRejectedValue(new ApiError('unreachable', 'offline'));

  await chooseAccountAction('Delete account', 'Delete everything');

  expect(screen.getByText(/^Couldn’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('fan@example.com')).toBeOnTheScreen();
});

describe('after another device deleted the account', () => {
  async function launchWithDeletedAccount() {
    const context = await createSignedInDevice();
    context.accountApi.refreshSession.mockRejectedValue(new ApiError('accountDeleted', 'deleted'));
    await launchApp(context);
  }

  test('the banner on Concerts keeps the events on the phone', async () => {
    await launchWithDeletedAccount();

    await pressButton('Keep or erase them');
    await pressDialogButton('Keep on this phone');

    expect(screen.queryByText('This account was deleted')).toBeNull();
    expect(getButton(EVENT_LABEL)).toBeOnTheScreen();
  });

  test.each(['Keep or erase them', 'Sign out'])(
    '"%s" in Settings offers to erase the events',
    async (rowName) => {
      await launchWithDeletedAccount();

      await chooseAccountAction(rowName, 'Erase from this phone');

      expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
    },
  );
});

import { act, screen } from '@testing-library/react-native';
import { generateDataset, insertDataset } from '../../../../../dev/mobile/sampleData/generatedDataset';
import { upsertRows } from '../../../src/database/bulkStatements';
import { deleteEvent } from '../../../src/database/records/eventRepository';
import { ApiError } from '../../../src/domain/sync/apiError';
import {
  getButton,
  openTab,
  performRowAction,
  pressButton,
  pressDialogButton,
  setAppState,
  waitUntilIdle,
} from '../../support/interactions';
import { launchApp, listStoredEvents, renderApp } from '../../support/renderApp';
import { createSignedInDevice } from '../../support/signedInDevice';

const EVENT_LABEL = 'Juno Vale, Harbour Hall, Hamburg, 10 June 2023';

async function launchWithFailingServer(errorCode) {
  const context = await createSignedInDevice();
  context.accountApi.refreshSession.mockRejectedValue(new ApiError(errorCode, 'refused'));
  return launchApp(context);
}

const SYNC_TRIGGERS = {
  'a return to the foreground': () => setAppState('active'),
  'a reconnect': (context) => act(async () => context.networkStatus.setIsOnline(true)),
  'a pull on the list': () =>
    act(async () => screen.UNSAFE_getAllByProps({ refreshing: false })[0].props.onRefresh?.()),
  async 'a change'() {
    await performRowAction(EVENT_LABEL, 'Delete');
    await pressDialogButton('Delete');
  },
};

test.each(Object.keys(SYNC_TRIGGERS))('%s starts a sync', async (triggerName) => {
  const context = await launchApp(await createSignedInDevice());
  context.syncApi.pullChanges.mockClear();

  await SYNC_TRIGGERS[triggerName](context);
  await waitUntilIdle();

  expect(context.syncApi.pullChanges).toHaveBeenCalled();
});

test('while signed out, no trigger calls the server', async () => {
  const context = await renderApp({ events: [{}] });

  for (const runTrigger of Object.values(SYNC_TRIGGERS)) await runTrigger(context);

  const apiMethods = [...Object.values(context.accountApi), ...Object.values(context.syncApi)];
  expect(apiMethods.flatMap((method) => method.mock.calls)).toEqual([]);
});

test('a row is marked Pending while the server is unreachable', async () => {
  await launchWithFailingServer('unreachable');

  expect(getButton(`${EVENT_LABEL}, Pending`)).toBeOnTheScreen();
});

test('Settings counts the pending changes while offline', async () => {
  const context = await launchWithFailingServer('unreachable');
  context.networkStatus.setIsOnline(false);

  await openTab('Settings');

  expect(screen.getByText('Offline · 1 change pending')).toBeOnTheScreen();
});

test('Settings shows the time of the sync at launch', async () => {
  await launchApp(await createSignedInDevice());

  await openTab('Settings');

  expect(getButton('Sync now, Last synced 12:00')).toBeOnTheScreen();
});

test('an expired session asks for a new sign-in with the address filled in', async () => {
  await launchWithFailingServer('unauthorized');

  await pressButton('Sign in again');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('fan@example.com');
});

test('a long first sync shows its progress', async () => {
  const context = await createSignedInDevice();
  await insertDataset(context.database, generateDataset({ eventCount: 300 }));
  context.syncApi.pushChanges.mockReturnValue(new Promise(() => {}));

  await launchApp(context);

  expect(screen.getByRole('progressbar', { name: 'Sending your concerts' })).toBeOnTheScreen();
});

test.each([
  ['Keep this one', 'Current'],
  ['Use this one', 'Other'],
  ['Keep both', 'Current\n\nOther'],
])('"%s" resolves a note conflict', async (buttonName, expectedNote) => {
  const context = await createSignedInDevice({ note: 'Current' });
  await upsertRows(context.database, 'textConflicts', [
    { eventId: context.event.id, field: 'note', otherText: 'Other' },
  ]);
  await launchApp(context);
  await pressButton(`${EVENT_LABEL}, Two versions`);

  await pressButton(buttonName);

  expect(await listStoredEvents(context)).toMatchObject([{ note: expectedNote, syncState: 'synced' }]);
});

describe('the notice of a deleted event with a conflicting note', () => {
  async function followNotice() {
    const context = await createSignedInDevice({ note: 'Current' });
    const { id: eventId, updatedAt } = context.event;
    await deleteEvent(context.database, eventId, updatedAt);
    await upsertRows(context.database, 'textConflicts', [{ eventId, field: 'note', otherText: 'Other' }]);
    await launchApp(context);
    await pressButton('Choose what to keep');
    return context;
  }

  test('leads to restoring the event with both versions', async () => {
    const context = await followNotice();

    await pressButton('Restore Juno Vale');

    expect(await listStoredEvents(context)).toMatchObject([{ syncState: 'conflict' }]);
  });

  test('leads to discarding the note', async () => {
    await followNotice();

    await pressButton('Discard the changed text of Juno Vale');
    await pressDialogButton('Discard');

    expect(screen.getByText(/30 days left/)).toBeOnTheScreen();
  });
});

test('a full account is reported on Concerts', async () => {
  const context = await createSignedInDevice();
  context.syncApi.pushChanges.mockRejectedValue(new ApiError('quotaExceeded', 'refused'));

  await launchApp(context);

  expect(screen.getByText('Your account is full')).toBeOnTheScreen();
});

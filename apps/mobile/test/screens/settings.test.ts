import { screen } from '@testing-library/react-native';
import { deleteEvent } from '../../src/database/records/eventRepository';
import { DAY_MS } from '../../src/domain/dates';
import { TEST_TIMESTAMP } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { createTestDevice, launchApp, listStoredEvents, renderApp } from '../support/renderApp';
import { insertTestEvent } from '../support/testContext';

async function openRecentlyDeleted({ elapsedDayCount }) {
  const context = await createTestDevice();
  const event = await insertTestEvent(context);
  await deleteEvent(context.database, event.id, TEST_TIMESTAMP);
  context.clock.advanceTime(elapsedDayCount * DAY_MS);
  await launchApp(context);
  await openTab('Settings');
  await pressButton('Recently deleted');
  return context;
}

test('a deleted event shows its remaining days', async () => {
  await openRecentlyDeleted({ elapsedDayCount: 10.5 });

  expect(screen.getByText(/20 days left/)).toBeOnTheScreen();
});

test('a deleted event can be restored', async () => {
  const context = await openRecentlyDeleted({ elapsedDayCount: 29 });

  await pressButton('Restore Juno Vale');

  expect(await listStoredEvents(context)).toHaveLength(1);
});

test('an event deleted 31 days ago is purged at launch', async () => {
  await openRecentlyDeleted({ elapsedDayCount: 31 });

  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

test('About credits GeoNames', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/^About/);

  expect(screen.getByText(/GeoNames .* CC BY 4\.0/)).toBeOnTheScreen();
});

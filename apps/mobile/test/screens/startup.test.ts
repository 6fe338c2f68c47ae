import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { getButton, pressButton } from '../support/interactions';
import { createTestDevice, launchApp, renderApp } from '../support/renderApp';

test('a fresh install leads from Welcome to the empty list', async () => {
  await renderApp({ preferences: { hasSeenWelcome: false } });

  await pressButton('Continue without account');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test('Welcome is not shown again after a restart', async () => {
  const context = await renderApp({ preferences: { hasSeenWelcome: false } });
  await pressButton('Continue without account');
  screen.unmount();

  await launchApp(context);

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test('a database that cannot be migrated shows an error and hides the splash screen', async () => {
  const context = await createTestDevice({ overrides: { hideSplashScreen: jest.fn() } });
  await sql`PRAGMA user_version = 99`.execute(context.database);

  await launchApp(context);

  expect(screen.getByText('Couldn’t open your concerts')).toBeOnTheScreen();
  expect(context.hideSplashScreen).toHaveBeenCalled();
});

test('a retry after a failed open shows the stored events', async () => {
  const context = await createTestDevice({ events: [{}] });
  const openSqlConnection = jest
    .fn(context.openSqlConnection)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp({ ...context, openSqlConnection });

  await pressButton('Try again');

  expect(getButton(/^Juno Vale, Harbour Hall/)).toBeOnTheScreen();
});

test('a rendering error shows an error screen whose retry returns to the list', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function DateField() {
    throw new Error('render failure');
  }
  await renderApp({ overrides: { DateField } });
  await pressButton('New concert');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, performRowAction, pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const EVENT_ROW = /^Juno Vale, Harbour Hall/;

test('the row action asks for access and adds the event', async () => {
  await renderApp({ events: [{}] });

  await performRowAction(EVENT_ROW, 'Add to calendar');
  await pressDialogButton('Allow');

  expect(screen.getByText('Added to your calendar')).toBeOnTheScreen();
});

test('two quick taps make one entry', async () => {
  const { calendar } = await renderApp({ events: [{}], device: { calendar: 'granted' } });
  await pressButton(EVENT_ROW);

  fireEvent.press(getButton('Add to calendar'));
  await pressButton('Add to calendar');

  expect(calendar.entriesById.size).toBe(1);
});

test('denied calendar access leads to the system settings', async () => {
  await renderApp({ events: [{}], device: { calendar: 'denied' } });

  await performRowAction(EVENT_ROW, 'Add to calendar');
  await pressDialogButton('Open Settings');

  expect(screen.getByText('System settings')).toBeOnTheScreen();
});

test.each([
  ['a phone without a writable calendar', {}, /^No calendar on this phone/],
  ['a partial date', { date: '2023' }, 'Give this concert its exact day first.'],
])('%s is explained', async (_, event, expectedMessage) => {
  await renderApp({ events: [event], device: { calendar: 'readOnly' } });

  await performRowAction(EVENT_ROW, 'Add to calendar');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("the row action opens a route to the venue's coordinates", async () => {
  await renderApp({ events: [{}] });

  await performRowAction(EVENT_ROW, 'Route');

  expect(screen.getByText(/daddr=53\.54,9\.98$/)).toBeOnTheScreen();
});

test('a phone without a maps app says so', async () => {
  const { externalLinks } = await renderApp({ events: [{}] });
  jest.spyOn(externalLinks, 'openRoute').mockRejectedValue(new Error('no handler'));
  await pressButton(EVENT_ROW);

  await pressButton('Route');

  expect(screen.getByText('Couldn’t open a maps app.')).toBeOnTheScreen();
});

import { createFakeCalendar } from '../../../../dev/mobile/fakes/fakeCalendar';
import { bindToInstallation } from '../../src/database/metadataRepository';
import { addToCalendar } from '../../src/services/addToCalendar';
import { buildArtist, buildEventSummary } from '../support/builders';
import { createTestContext } from '../support/testContext';

const event = buildEventSummary();

const createContext = (mode = 'granted') => createTestContext({ calendar: createFakeCalendar({}, mode) });
const listEntries = ({ calendar }) => [...calendar.entriesById.values()];

test.each([
  [
    {},
    {
      title: 'Juno Vale at Harbour Hall',
      location: 'Harbour Hall, Hamburg, Germany',
      firstDay: '2023-06-10',
      lastDay: '2023-06-10',
    },
  ],
  [{ endDate: '2023-06-12' }, { firstDay: '2023-06-10', lastDay: '2023-06-12' }],
  [{ cancelled: true }, { title: 'Cancelled: Juno Vale at Harbour Hall' }],
])('the event %j becomes the entry %j', async (fields, expectedEntry) => {
  const context = await createContext();

  expect(await addToCalendar(context, buildEventSummary(fields))).toBe('created');
  expect(listEntries(context)).toMatchObject([expectedEntry]);
});

test("a festival's entry abbreviates its line-up", async () => {
  const context = await createContext();

  await addToCalendar(
    context,
    buildEventSummary({ title: 'Dockfest', artists: [...'ABCD'].map((name) => buildArtist(name)) }),
  );

  expect(listEntries(context)).toMatchObject([{ title: 'Dockfest with A, B and 2 more at Harbour Hall' }]);
});

test('a second call updates the entry', async () => {
  const context = await createContext();
  await addToCalendar(context, event);

  expect(await addToCalendar(context, { ...event, date: '2023-07-01' })).toBe('updated');
  expect(listEntries(context)).toMatchObject([{ firstDay: '2023-07-01' }]);
});

test('an entry that the user deleted is created again, once', async () => {
  const context = await createContext();
  await addToCalendar(context, event);
  context.calendar.entriesById.clear();

  expect(await addToCalendar(context, event)).toBe('created');
  expect(await addToCalendar(context, event)).toBe('updated');
});

test('a database restored on another phone does not update the stored id', async () => {
  const context = await createContext();
  await addToCalendar(context, event);

  await bindToInstallation(context.database, 'another installation');

  expect(await addToCalendar(context, event)).toBe('created');
});

test.each([
  ['denied', 'denied', '2023-06-10'],
  ['noWritableCalendar', 'readOnly', '2023-06-10'],
  ['partialDate', 'granted', '2023-06'],
])('the result %s leaves no entry', async (expectedResult, mode, date) => {
  const context = await createContext(mode);

  expect(await addToCalendar(context, { ...event, date })).toBe(expectedResult);
  expect(listEntries(context)).toEqual([]);
});

import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createExpoCalendar } from '../../../src/adapters/calendar/expoCalendar';
import { setTimeZone } from '../../support/timeZone';
import { describePlatform } from '../platforms';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  CalendarAccessLevel: { OWNER: 'owner' },
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  createCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const ENTRY = { title: 'Juno Vale', location: 'Harbour Hall', firstDay: '2025-03-01', lastDay: '2025-03-03' };
const calendar = createExpoCalendar();

function buildCalendar(id, overrides = {}) {
  return { id, allowsModifications: true, isVisible: true, ...overrides };
}

async function getChosenCalendarId(calendars) {
  ExpoCalendar.getCalendarsAsync.mockResolvedValue(calendars);
  await calendar.createEntry(ENTRY);
  return ExpoCalendar.createEventAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([buildCalendar('default')]);
  ExpoCalendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  ExpoCalendar.createCalendarAsync.mockResolvedValue('created');
  ExpoCalendar.getEventAsync.mockResolvedValue({ notes: null, availability: 'busy' });
});

describe.each([
  ['Australia/Sydney', '+11:00'],
  ['America/Los_Angeles', '-08:00'],
])('in %s', (timeZone, utcOffset) => {
  const expectedDetails = {
    title: 'Juno Vale',
    location: 'Harbour Hall',
    allDay: true,
    ...Platform.select({
      ios: {
        startDate: new Date(`2025-03-01T12:00${utcOffset}`),
        endDate: new Date(`2025-03-03T12:00${utcOffset}`),
      },
      android: {
        startDate: new Date('2025-03-01T00:00Z'),
        endDate: new Date('2025-03-04T00:00Z'),
        timeZone: 'UTC',
        endTimeZone: 'UTC',
      },
    }),
  };
  beforeEach(() => setTimeZone(timeZone));

  test('a new entry spans exactly the days of the event', async () => {
    await calendar.createEntry(ENTRY);

    expect(ExpoCalendar.createEventAsync).toHaveBeenCalledWith('default', expectedDetails);
  });

  test('an update sends every field again', async () => {
    await calendar.updateEntry('7', ENTRY);

    expect(ExpoCalendar.updateEventAsync).toHaveBeenCalledWith('7', {
      ...expectedDetails,
      notes: '',
      alarms: [],
      availability: 'busy',
    });
  });
});

test("an update keeps the user's notes, alarms and availability", async () => {
  const userFields = { notes: 'Gate B', alarms: [{ relativeOffset: -900 }], availability: 'free' };
  ExpoCalendar.getEventAsync.mockResolvedValue(userFields);

  await calendar.updateEntry('7', ENTRY);

  expect(ExpoCalendar.updateEventAsync.mock.lastCall[1]).toMatchObject(userFields);
});

test('a deleted entry is reported instead of updated', async () => {
  const code = Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' });
  ExpoCalendar.getEventAsync.mockRejectedValue(Object.assign(new Error('not found'), { code }));

  expect(await calendar.updateEntry('7', ENTRY)).toBe(false);
  expect(ExpoCalendar.updateEventAsync).not.toHaveBeenCalled();
});

test('another lookup error does not count as a deleted entry', async () => {
  ExpoCalendar.getEventAsync.mockRejectedValue(new Error('provider failed'));

  await expect(calendar.updateEntry('7', ENTRY)).rejects.toThrow('provider failed');
});

test('only event calendars are listed', async () => {
  await calendar.createEntry(ENTRY);

  expect(ExpoCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
});

test('the default calendar is preferred', async () => {
  expect(
    await getChosenCalendarId([buildCalendar('other'), buildCalendar('default', { isPrimary: true })]),
  ).toBe('default');
});

test('a read-only default calendar is skipped', async () => {
  const readOnlyCalendar = buildCalendar('default', { isPrimary: true, allowsModifications: false });

  expect(await getChosenCalendarId([readOnlyCalendar, buildCalendar('other')])).toBe('other');
});

describePlatform('ios', () => {
  test('a phone without a writable calendar gets no entry', async () => {
    ExpoCalendar.getCalendarsAsync.mockResolvedValue([]);
    ExpoCalendar.getDefaultCalendarAsync.mockRejectedValue(new Error('no default calendar'));

    expect(await calendar.createEntry(ENTRY)).toBeNull();
  });
});

describePlatform('android', () => {
  test('a phone without a visible calendar gets a local one', async () => {
    expect(await getChosenCalendarId([buildCalendar('hidden', { isVisible: false })])).toBe('created');
    expect(ExpoCalendar.createCalendarAsync.mock.lastCall[0]).toMatchObject({
      name: 'Concert History',
      title: 'Concert History',
      ownerAccount: 'Concert History',
      color: expect.stringMatching(/^#/),
      accessLevel: 'owner',
      source: { isLocalAccount: true },
      isVisible: true,
      isSynced: true,
    });
  });

  test('the local calendar is not created again after the user hides it', async () => {
    expect(
      await getChosenCalendarId([buildCalendar('local', { name: 'Concert History', isVisible: false })]),
    ).toBe('local');
  });
});

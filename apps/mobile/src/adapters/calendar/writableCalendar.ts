import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { BRAND_COVER } from '../../domain/coverArt';

const LOCAL_CALENDAR_NAME = 'Concert History';

function createLocalAndroidCalendar(): Promise<string> {
  return ExpoCalendar.createCalendarAsync({
    name: LOCAL_CALENDAR_NAME,
    title: LOCAL_CALENDAR_NAME,
    color: BRAND_COVER.palette.middle,
    ownerAccount: LOCAL_CALENDAR_NAME,
    accessLevel: ExpoCalendar.CalendarAccessLevel.OWNER,
    source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME, type: 'LOCAL' },
    isVisible: true,
    isSynced: true,
  });
}

/** Prefers the user's default calendar. An Android phone without any gets a local one, and only one. */
export async function findWritableCalendarId(): Promise<string | null> {
  // Without the entity type, iOS also demands the reminders permission.
  const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);

  if (Platform.OS === 'ios') {
    const defaultCalendar = await ExpoCalendar.getDefaultCalendarAsync().catch(() => null);
    return (
      (writableCalendars.find(({ id }) => id === defaultCalendar?.id) ?? writableCalendars[0])?.id ?? null
    );
  }
  const visibleCalendars = writableCalendars.filter((calendar) => calendar.isVisible);
  const calendar =
    visibleCalendars.find(({ isPrimary }) => isPrimary) ??
    visibleCalendars[0] ??
    writableCalendars.find(({ name }) => name === LOCAL_CALENDAR_NAME);
  return calendar?.id ?? createLocalAndroidCalendar();
}

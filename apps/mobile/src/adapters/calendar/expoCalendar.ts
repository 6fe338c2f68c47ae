// The root module's functions throw, and its class API uses different ids for creating and finding on iOS.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry } from '../../domain/calendarEntry';
import { addDays, getLocalNoon, getUtcMidnight } from '../../domain/dates';
import type { Calendar } from '../../ports/calendar';
import { createExpoPermission } from '../system/expoPermission';
import { findWritableCalendarId } from './writableCalendar';

const NOT_FOUND_CODES: unknown[] = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];

/** Android stores all-day entries in UTC with an exclusive end. iOS uses local days with an inclusive end. */
function getEventDetails({ title, location, firstDay, lastDay }: CalendarEntry): Partial<ExpoCalendar.Event> {
  const dates =
    Platform.OS === 'android'
      ? {
          startDate: getUtcMidnight(firstDay),
          endDate: getUtcMidnight(addDays(lastDay, 1)),
          timeZone: 'UTC',
          endTimeZone: 'UTC',
        }
      : { startDate: getLocalNoon(firstDay), endDate: getLocalNoon(lastDay) };
  return { title, location, allDay: true, ...dates };
}

async function findEvent(calendarEventId: string): Promise<ExpoCalendar.Event | null> {
  try {
    return await ExpoCalendar.getEventAsync(calendarEventId);
  } catch (error) {
    if (error instanceof Error && 'code' in error && NOT_FOUND_CODES.includes(error.code)) return null;
    throw error;
  }
}

export function createExpoCalendar(): Calendar {
  return {
    permission: createExpoPermission(
      ExpoCalendar.getCalendarPermissionsAsync,
      ExpoCalendar.requestCalendarPermissionsAsync,
    ),

    async createEntry(entry) {
      const calendarId = await findWritableCalendarId();
      return calendarId === null ? null : ExpoCalendar.createEventAsync(calendarId, getEventDetails(entry));
    },

    async updateEntry(calendarEventId, entry) {
      // Android's update also succeeds for a deleted entry.
      const storedEvent = await findEvent(calendarEventId);
      if (!storedEvent) return false;
      // An update resets omitted fields, which would erase the user's own notes and alarms.
      const { notes, alarms, availability } = storedEvent;
      await ExpoCalendar.updateEventAsync(calendarEventId, {
        ...getEventDetails(entry),
        notes: notes ?? '',
        alarms: alarms ?? [],
        availability,
      });
      return true;
    },
  };
}

import type { CalendarEntry } from '../../../apps/mobile/src/domain/calendarEntry';
import type { Calendar } from '../../../apps/mobile/src/ports/calendar';
import type { FakeDeviceOptions } from './fakeDeviceOptions';
import { createFakePermission, type FakeSystem } from './system/fakePermission';

export interface FakeCalendar extends Calendar {
  entriesById: Map<string, CalendarEntry>;
}

export function createFakeCalendar(system: FakeSystem, mode: FakeDeviceOptions['calendar']): FakeCalendar {
  const entriesById = new Map<string, CalendarEntry>();
  let createdCount = 0;

  return {
    entriesById,
    permission: createFakePermission(system, 'calendar', mode === 'readOnly' ? 'granted' : mode),
    createEntry(entry) {
      if (mode === 'readOnly') return Promise.resolve(null);
      const calendarEventId = `${Date.now()}-${++createdCount}`;
      entriesById.set(calendarEventId, entry);
      return Promise.resolve(calendarEventId);
    },
    updateEntry(calendarEventId, entry) {
      const isStored = entriesById.has(calendarEventId);
      if (isStored) entriesById.set(calendarEventId, entry);
      return Promise.resolve(isStored);
    },
  };
}

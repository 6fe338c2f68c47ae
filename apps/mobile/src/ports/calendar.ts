import type { CalendarEntry } from '../domain/calendarEntry';
import type { Permission } from './system/permission';

export interface Calendar {
  permission: Permission;
  /** Returns the id of the new entry, or null if the device has no writable calendar. */
  createEntry(entry: CalendarEntry): Promise<string | null>;
  /** Returns false if the entry no longer exists. */
  updateEntry(calendarEventId: string, entry: CalendarEntry): Promise<boolean>;
}

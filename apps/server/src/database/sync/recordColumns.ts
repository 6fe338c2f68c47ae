import type { Changes } from '@concert-history/protocol/sync';
import { sql, type RawBuilder } from 'kysely';

const VERSION_TYPES = { id: 'uuid', updatedAt: 'text' };
const RECORD_TYPES = { ...VERSION_TYPES, deleted: 'boolean' };

/** The PostgreSQL type of each wire field. The compiler requires an entry for every field of the protocol. */
const FIELD_TYPES: { [TableName in keyof Changes]: Record<keyof Changes[TableName][number], string> } = {
  artists: { ...RECORD_TYPES, name: 'text' },
  venues: {
    ...RECORD_TYPES,
    name: 'text',
    city: 'text',
    countryCode: 'text',
    lat: 'double precision',
    lng: 'double precision',
    locationPrecision: 'text',
    providerPlaceId: 'text',
  },
  events: {
    ...RECORD_TYPES,
    date: 'text',
    endDate: 'text',
    role: 'text',
    artistIds: 'uuid[]',
    venueId: 'uuid',
    title: 'text',
    tourName: 'text',
    note: 'text',
    rating: 'integer',
    companions: 'text',
    setlist: 'text',
    cancelled: 'boolean',
    createdAt: 'text',
  },
  photos: { ...RECORD_TYPES, eventId: 'uuid', source: 'text', dismissed: 'boolean', createdAt: 'text' },
  tombstones: { ...VERSION_TYPES, tableName: 'text' },
};

export function toSnakeCase(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Builds a comma-separated SQL list with one item per field. `formatItem` receives the quoted wire name, the
 * column name and the type, all of which are constants of this module.
 */
export function buildFieldList(
  tableName: keyof Changes,
  formatItem: (names: { field: string; column: string; type: string }) => string,
): RawBuilder<unknown> {
  const items = Object.entries<string>(FIELD_TYPES[tableName]).map(([field, type]) =>
    formatItem({ field: `"${field}"`, column: toSnakeCase(field), type }),
  );
  return sql.raw(items.join(', '));
}

/** Text limits count UTF-16 code units. The editors, the importer and the server share them. */
export const MAX_NAME_LENGTH = 120;
export const MAX_COMPANIONS_LENGTH = 500;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_SETLIST_LENGTH = 10_000;
export const MAX_ARTISTS_PER_EVENT = 500;

export const MIN_RATING = 1;
export const MAX_RATING = 5;

export const MIN_EVENT_YEAR = 1900;
export const MAX_EVENT_YEAR = 2100;

/** Days between the deletion of a row and the purge of its content. */
export const RETENTION_DAYS = 30;

export const MAX_PLACE_ID_LENGTH = 200;

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** Applies to one push request and to one pull page. */
export const MAX_SYNC_ROW_COUNT = 1000;
export const MAX_PUSH_BYTES = 4 * 1024 ** 2;

export const MAX_PHOTO_BYTES = 10 * 1024 ** 2;
export const MAX_PHOTO_PIXELS = 25_000_000;

import { MAX_EVENT_YEAR, MIN_EVENT_YEAR } from './limits';

const EVENT_DATE_PATTERN = /^(\d{4})(?:-(\d{2})(?:-(\d{2}))?)?$/;
const MIN_DAYS_PER_MONTH = 28;

/** Accepts `YYYY`, `YYYY-MM` and `YYYY-MM-DD` values that exist in the supported year range. */
export function isValidEventDate(text: string): boolean {
  const match = EVENT_DATE_PATTERN.exec(text);
  if (!match) return false;

  const year = Number(match[1]);
  const month = Number(match[2] ?? 1);
  const day = Number(match[3] ?? 1);
  return (
    year >= MIN_EVENT_YEAR &&
    year <= MAX_EVENT_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= MIN_DAYS_PER_MONTH || day <= new Date(Date.UTC(year, month, 0)).getUTCDate())
  );
}

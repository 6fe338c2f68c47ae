import { getSearchTokens } from '../../search';

/** `Y` is a year, `M` a month name, and `N` a number of up to two digits. */
export interface DateToken {
  type: 'Y' | 'M' | 'N';
  value: number;
}

const MIN_ABBREVIATION_LENGTH = 3;
const MONTH_NAMES = [
  'january januar janner janvier enero',
  'february februar fevrier febrero',
  'march marz maerz mrz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre setiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
].map((names) => names.split(' '));
const WEEKDAY_NAMES = `monday tuesday wednesday weds thursday friday saturday sunday
  montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  lunes martes miercoles jueves viernes sabado domingo`.split(/\s+/);
/** Ordinal suffixes, particles, markers of an unknown part, and periods vaguer than a month. */
const IGNORED_WORDS = new Set(
  `st nd rd th er o of the on at in am um im den le a las de del el x xx dd mm 年 月 日
  c ca circa approx around about sometime early mid late anfang mitte ende spring summer autumn fall winter
  fruhling fruhjahr sommer herbst printemps ete automne hiver primavera verano otono invierno`.split(/\s+/),
);

const CLOCK_TIME = String.raw`\d{1,2}:\d\d(:\d\d([.,]\d+)?)?(\s*([ap]\.?m\b\.?|uhr|h\b))?`;
const HOUR_TIME = String.raw`\d{1,2}(\.\d\d)?(-\d{1,2})?\s*([ap]\.?m\b\.?|uhr|h(\d\d)?\b)`;
const TIME_ZONE = String.raw`\s*\(?(z\b|utc|gmt|mes?z|[a-z]{1,2}[sde]t\b)?\s*([+-]\d\d?(:?\d\d)?\b)?`;
const TIME_PATTERN = new RegExp(`(^|[\\st,@(-])(${CLOCK_TIME}|${HOUR_TIME})${TIME_ZONE}`, 'gi');

/** The date counts as written, whatever time zone follows it. */
export function removeTime(text: string): string {
  return text.replace(TIME_PATTERN, ' ').trim();
}

function findMonth(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const [names, otherNames] = MONTH_NAMES.filter((month) => month.some((name) => name.startsWith(word)));
  return names && !otherNames ? MONTH_NAMES.indexOf(names) + 1 : null;
}

function isIgnoredWord(word: string): boolean {
  return IGNORED_WORDS.has(word) || (word.length > 1 && WEEKDAY_NAMES.some((name) => name.startsWith(word)));
}

function splitWords(text: string): string[] {
  if (/^[\d./ -]*$/.test(text)) return text.match(/\d+/g) ?? [];
  const spacedText = text
    // Before another month name, "mar" is Tuesday in French or Spanish.
    .replace(/^mar\b(?=\W*\d\d?(?:er)? [a-zé ]{3})/i, '')
    // A partly known number, as in "1?/05/1997", is unknown.
    .replace(/\b\d\?(?=[./-])/g, '')
    // An apostrophe marks a year, as in "May '09". Padding makes it a `Y` token.
    .replace(/(^|[a-z ])['’‘](\d\d)$/i, '$1 00$2')
    .replace(/\d+|\./g, ' $& ');
  return getSearchTokens(spacedText);
}

/** Returns null if `text` has a word or number that is no part of a date. */
export function tokenizeDate(text: string): DateToken[] | null {
  // Databases write an unknown year as 0000 or 0001.
  if (/\b00\d\d\b/.test(text)) return null;

  const tokens: DateToken[] = [];
  for (const word of splitWords(text)) {
    if (/^(\d\d?|\d{4})$/.test(word)) {
      tokens.push({ type: word.length === 4 ? 'Y' : 'N', value: Number(word) });
      continue;
    }
    const month = findMonth(word);
    if (month !== null) tokens.push({ type: 'M', value: month });
    else if (!isIgnoredWord(word)) return null;
  }
  // Beside a year, 00 is an unknown day or month. Without one, it is the year 2000.
  const hasYear = tokens.some((token) => token.type === 'Y');
  return hasYear ? tokens.filter((token) => token.type === 'Y' || token.value > 0) : tokens;
}

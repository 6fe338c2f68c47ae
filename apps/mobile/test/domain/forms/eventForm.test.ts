import {
  createEventDraft,
  createEventFormValues,
  createNextDateDraft,
  parseEventForm,
} from '../../../src/domain/forms/eventForm';
import { createEventFormSchema } from '../../../src/domain/forms/eventFormSchema';
import { buildEventDraft, buildEventSummary, buildVenueFields, TEST_TODAY } from '../../support/builders';
import { listInvalidFields } from './listInvalidFields';

const schema = createEventFormSchema(TEST_TODAY);
const buildValues = (overrides) => ({
  ...createEventFormValues(buildEventDraft(), TEST_TODAY),
  ...overrides,
});
const buildArtistNames = (length) => Array.from({ length }, (_, index) => `Act ${index}`);

test.each([
  ['a festival with 200 artists', { artistNames: buildArtistNames(200) }],
  ['an artist that is only typed', { artistNames: [], artistInput: 'Ferro' }],
  ['a planned day', { day: '2030-01-01' }],
  ['the current month', { datePrecision: 'month', year: '2026', month: 6 }],
])('%s is valid', async (_, overrides) => {
  expect(await listInvalidFields(schema, buildValues(overrides))).toEqual([]);
});

test.each([
  ['no artist', { artistNames: [], artistInput: ' ' }, 'artistInput'],
  ['501 artists', { artistNames: buildArtistNames(501) }, 'artistInput'],
  ['no venue', { venue: null }, 'venue'],
  ['an overlong venue name', { venue: buildVenueFields({ name: 'x'.repeat(121) }) }, 'venue'],
  ['a day before 1900', { day: '1899-12-31' }, 'day'],
  ['a day that does not exist', { day: '2023-02-29' }, 'day'],
  ['a two-digit year', { datePrecision: 'year', year: '97' }, 'day'],
  ['a month that has not begun', { datePrecision: 'month', year: '2026', month: 7 }, 'day'],
  ['an end before the start', { endDate: '2023-06-09' }, 'endDate'],
])('%s marks only its own field', async (_, overrides, expectedField) => {
  expect(await listInvalidFields(schema, buildValues(overrides))).toEqual([expectedField]);
});

test.each([
  ['artistInput', 120],
  ['title', 120],
  ['tourName', 120],
  ['companions', 500],
  ['note', 10_000],
  ['setlist', 10_000],
])('%s holds at most %i characters', async (field, maxLength) => {
  expect(await listInvalidFields(schema, buildValues({ [field]: 'x'.repeat(maxLength) }))).toEqual([]);
  expect(await listInvalidFields(schema, buildValues({ [field]: 'x'.repeat(maxLength + 1) }))).toEqual([
    field,
  ]);
});

test.each(['1997', '1997-03', '1997-03-09'])('the date %s passes through the form unchanged', (date) => {
  const values = createEventFormValues(createEventDraft(buildEventSummary({ date })), TEST_TODAY);

  expect(parseEventForm(values).date).toBe(date);
});

test('a partial date drops the end date', () => {
  expect(parseEventForm(buildValues({ datePrecision: 'year', endDate: '2023-06-12' })).endDate).toBeNull();
});

test('the next date follows the last day of a multi-day event', () => {
  expect(createNextDateDraft(buildEventSummary({ endDate: '2023-06-30' })).date).toBe('2023-07-01');
});

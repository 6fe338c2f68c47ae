import { MAX_NAME_LENGTH } from '@concert-history/protocol/limits';
import { boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';
import type { LocationPrecision, VenueDraft, VenueFields } from '../records';
import { hasCoordinates, parseDegrees, type Coordinates } from '../venues/coordinates';
import { findCountry, getCountryName } from '../venues/countries';
import { normalizeVenueFields } from '../venues/venueIdentity';
import { createNameSchema, createTextSchema } from './textSchemas';

export interface VenueFormValues {
  name: string;
  city: string;
  /** A country's name or code. */
  country: string;
  lat: string;
  lng: string;
  /** True while `lat` and `lng` are those of the city's center. */
  isApproximate: boolean;
}

function createDegreesSchema(axis: keyof Coordinates, invalidMessage: string): StringSchema<string> {
  return string()
    .defined()
    .test('degrees', invalidMessage, (text) => text.trim() === '' || parseDegrees(text, axis) !== null)
    .test('pair', 'Enter both latitude and longitude, or neither.', (text, { parent }) => {
      const { lat, lng } = parent as VenueFormValues;
      return text.trim() !== '' || (lat + lng).trim() === '';
    });
}

export const venueFormSchema: ObjectSchema<VenueFormValues> = object({
  name: createNameSchema('Enter the venue’s name.'),
  city: createTextSchema(MAX_NAME_LENGTH),
  country: string()
    .defined()
    .test(
      'country',
      'Enter a country’s name or its two-letter code.',
      (text) => text.trim() === '' || findCountry(text) !== undefined,
    ),
  lat: createDegreesSchema('lat', 'Enter a latitude between −90 and 90, such as 53.54.'),
  lng: createDegreesSchema('lng', 'Enter a longitude between −180 and 180, such as 9.98.'),
  isApproximate: boolean().defined(),
});

export function createVenueFormValues(venue: VenueFields): VenueFormValues {
  return {
    name: venue.name,
    city: venue.city ?? '',
    country: venue.countryCode === null ? '' : getCountryName(venue.countryCode),
    lat: formatDegrees(venue.lat),
    lng: formatDegrees(venue.lng),
    isApproximate: venue.locationPrecision === 'city',
  };
}

/** Rounds to 6 decimals, about 0.1 m. */
export function formatDegrees(degrees: number | null): string {
  return degrees === null ? '' : String(Number(degrees.toFixed(6)));
}

/** Null unless both coordinates are valid. */
export function getFormPosition(values: Pick<VenueFormValues, 'lat' | 'lng'>): Coordinates | null {
  const position = { lat: parseDegrees(values.lat, 'lat'), lng: parseDegrees(values.lng, 'lng') };
  return hasCoordinates(position) ? position : null;
}

export function getFormPrecision(
  values: Pick<VenueFormValues, 'lat' | 'lng' | 'isApproximate'>,
): LocationPrecision {
  if (getFormPosition(values) === null) return 'unknown';
  return values.isApproximate ? 'city' : 'exact';
}

/** Applies `values` to `original`. An invalid country or coordinate becomes null. */
export function parseVenueForm(values: VenueFormValues, original: VenueDraft): VenueDraft {
  const fields = normalizeVenueFields({
    name: values.name,
    city: values.city,
    countryCode: findCountry(values.country)?.code ?? null,
    lat: parseDegrees(values.lat, 'lat'),
    lng: parseDegrees(values.lng, 'lng'),
    locationPrecision: getFormPrecision(values),
    providerPlaceId: original.providerPlaceId,
  });
  return { ...original, ...fields };
}

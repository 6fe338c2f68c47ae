import type { VenueFields } from '../../../apps/mobile/src/domain/records';
import { UNKNOWN_VENUE } from '../../../apps/mobile/src/domain/venues/venueIdentity';

export function createVenue(
  name: string,
  city: string,
  countryCode: string,
  lat: number,
  lng: number,
): VenueFields {
  return { name, city, countryCode, lat, lng, locationPrecision: 'exact', providerPlaceId: null };
}

/** Real venues with model-written positions. Earlier entries get more sample events. */
export const SAMPLE_VENUES = {
  freiheit: createVenue('Große Freiheit 36', 'Hamburg', 'DE', 53.5513, 9.9578),
  elbphilharmonie: createVenue('Elbphilharmonie', 'Hamburg', 'DE', 53.5413, 9.9841),
  knust: createVenue('Knust', 'Hamburg', 'DE', 53.5582, 9.9677),
  paradiso: createVenue('Paradiso', 'Amsterdam', 'NL', 52.3622, 4.8838),
  astra: createVenue('Astra Kulturhaus', 'Berlin', 'DE', 52.5073, 13.4518),
  vega: createVenue('Vega', 'Copenhagen', 'DK', 55.668, 12.544),
  stadtpark: createVenue('Stadtpark', 'Hamburg', 'DE', 53.5958, 10.0318),
  roundhouse: createVenue('Roundhouse', 'London', 'GB', 51.5432, -0.1519),
  fabrik: createVenue('Fabrik', 'Hamburg', 'DE', 53.5567, 9.9288),
  schlachthof: createVenue('Schlachthof', 'Bremen', 'DE', 53.0897, 8.8106),
  pumpe: createVenue('Die Pumpe', 'Kiel', 'DE', 54.3248, 10.1385),
  kongresshalle: createVenue('Musik- und Kongresshalle', 'Lübeck', 'DE', 53.8697, 10.6783),
  tempodrom: createVenue('Tempodrom', 'Berlin', 'DE', 52.5016, 13.381),
  gloria: createVenue('Gloria', 'Cologne', 'DE', 50.9375, 6.9447),
  ancienneBelgique: createVenue('Ancienne Belgique', 'Brussels', 'BE', 50.8472, 4.3487),
  cigale: createVenue('La Cigale', 'Paris', 'FR', 48.8823, 2.3403),
  barrowland: createVenue('Barrowland Ballroom', 'Glasgow', 'GB', 55.8553, -4.2367),
  arena: createVenue('Arena Wien', 'Vienna', 'AT', 48.1878, 16.4128),
  lucerna: createVenue('Lucerna Music Bar', 'Prague', 'CZ', 50.0814, 14.4254),
  apolo: createVenue('Sala Apolo', 'Barcelona', 'ES', 41.3744, 2.1696),
  rockefeller: createVenue('Rockefeller', 'Oslo', 'NO', 59.9162, 10.7505),
  alcatraz: createVenue('Alcatraz', 'Milan', 'IT', 45.4946, 9.1826),
};

export const APPROXIMATE_VENUE: VenueFields = {
  ...createVenue('Alte Ziegelei', 'Lüneburg', 'DE', 53.25, 10.41),
  locationPrecision: 'city',
};
export const VENUE_WITHOUT_POSITION: VenueFields = { ...UNKNOWN_VENUE, name: 'Hanna’s garden' };

import { getSearchTokens } from '../../search';
import type { ColumnField } from '../importOptions';
import { indexWordLists } from '../lookups';

/** `location` is a venue or a city, and `subject` an artist or a title. The content decides. */
export type HeaderMeaning = ColumnField | 'location' | 'subject';

const MAX_HEADER_LENGTH = 60;

/** English, German, French and Spanish headers, in lower case without spaces or diacritics. */
const MEANINGS_BY_HEADER = indexWordLists<HeaderMeaning>({
  date: `date dates when startdate datestart datetime dateattended attendedon dateplayed datum wann konzertdatum
    startdatum termin quand datedebut fecha cuando fechainicio`,
  endDate: 'enddate dateend lastday until enddatum bis datefin fechafin hasta',
  year: 'year yr jahr annee ano',
  month: 'month monat mois mes',
  day: 'day tag jour dia',
  artist: `artist artists band bands act acts headliner headliners headline headlineact headliningact performer
    coheadliner performers group who whoisaw
    kunstler kuenstler kunstlerin interpret interpreten gruppe hauptact hauptband wer
    artiste artistes groupe groupes tetedaffiche qui artista artistas banda bandas grupo grupos cabezacartel quien`,
  support: `support supports supportact supportacts supportband supportbands supportartist supportartists
    supporting supportingact supportingacts supportingartist supportingartists supportingband supportingbands
    supportedby opener openers opening openingact openingacts openingband openingbands otherbands otheracts
    otherartists specialguest specialguests vorband vorbands vorgruppe vorgruppen vorprogramm premierepartie
    premieresparties erepartie telonero teloneros`,
  lineup: 'lineup fulllineup bill affiche programmation cartel',
  venue: `venue venues club hall theatre theater arena halle saal veranstaltungsort spielstatte spielort salle
    sala recinto local`,
  city: 'city town stadt ville ciudad localidad poblacion',
  region: 'state statecode region province county bundesland kanton etat departement provincia estado',
  country: 'country countrycode nation land pays pais',
  lat: 'lat latitude breitengrad latitud',
  lng: 'lng lon long longitude langengrad longitud',
  location: 'location place where ort wo lieu endroit ou lugar ubicacion donde',
  subject: 'name concert show gig konzert nom spectacle nombre concierto',
  title: 'title event festival titel veranstaltung titre evenement titulo evento',
  tourName: 'tour tourname tournee gira',
  role: 'role rolle rol',
  note: `note notes comment comments remarks memo memories thoughts review description
    notiz notizen bemerkung bemerkungen
    anmerkung anmerkungen kommentar kommentare remarque remarques commentaire commentaires nota notas
    comentario comentarios observaciones`,
  rating: 'rating stars score bewertung sterne evaluation etoiles valoracion puntuacion estrellas',
  companions: `with attendedwith wentwith whowith withwhom whoiwentwith companion companions company friends mit
    mitwem begleitung avec avecqui con conquien acompanantes`,
  setlist: 'setlist songs lieder chansons canciones repertorio',
  song: 'song songtitle track lied chanson cancion',
  status: 'status statut',
  cancelled: 'cancelled canceled abgesagt annule cancelado',
});

/** Words that do not change a header's meaning, as in "Date of the show" or "Nom du groupe". */
const FILLER_WORDS = new Set(
  'name names of the my main seen concert gig show event der des nom de du la nombre del concierto'.split(
    ' ',
  ),
);
const PLACE_HIERARCHY: (HeaderMeaning | undefined)[] = ['location', 'venue', 'city', 'region', 'country'];

function findMeaning(words: readonly string[]): HeaderMeaning | undefined {
  const meaning =
    MEANINGS_BY_HEADER.get(words.join('')) ??
    MEANINGS_BY_HEADER.get(words.filter((word) => !FILLER_WORDS.has(word)).join(''));
  if (meaning || words.length < 2) return meaning;
  // "Concert name" and "Name of event" consist of filler words only.
  if (words.every((word) => FILLER_WORDS.has(word))) return 'title';

  // A path such as "venue.city.country.code" means its last place.
  const isPlacePath = PLACE_HIERARCHY.includes(findMeaning(words.slice(0, 1)));
  const lastMeaning = isPlacePath ? findMeaning(words.slice(1)) : undefined;
  return PLACE_HIERARCHY.includes(lastMeaning) ? lastMeaning : undefined;
}

/** Ignores remarks in brackets and numbering. Of alternatives such as "Band/Artist", the first known one counts. */
export function getHeaderMeaning(header: string): HeaderMeaning | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  return header
    .replace(/\(.*?\)|\[.*?\]|\d+/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('.', ' ')
    .split(/[/,&+]| (?:or|and) /)
    .map((alternative) => findMeaning(getSearchTokens(alternative)))
    .find(Boolean);
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.map(getHeaderMeaning).filter(Boolean)).size;
}

import { createArtistRow } from '../../../apps/mobile/src/database/records/artistRepository';
import { createEventRow } from '../../../apps/mobile/src/database/records/eventRepository';
import { createVenueRow } from '../../../apps/mobile/src/database/records/venueRepository';
import type { ArtistRow, VenueRow } from '../../../apps/mobile/src/database/schema';
import type { EventDraft, VenueFields } from '../../../apps/mobile/src/domain/records';
import { CREATED_AT, type Dataset } from './generatedDataset';
import { createRandom } from './random';

/** Artists and venues with the same name share one row. */
export function createDatasetFromDrafts(drafts: readonly EventDraft[]): Dataset {
  const { generateId } = createRandom(drafts.length);
  const artistsByName = new Map<string, ArtistRow>();
  const venuesByName = new Map<string, VenueRow>();

  function getArtistId(name: string): string {
    const row = artistsByName.get(name) ?? createArtistRow(generateId(), name, CREATED_AT);
    artistsByName.set(name, row);
    return row.id;
  }

  function getVenueId(venue: VenueFields): string {
    const row = venuesByName.get(venue.name) ?? createVenueRow(generateId(), venue, CREATED_AT);
    venuesByName.set(venue.name, row);
    return row.id;
  }

  const events = drafts.map((draft) =>
    createEventRow(
      generateId(),
      { ...draft, artistIds: draft.artistNames.map(getArtistId), venueId: getVenueId(draft.venue) },
      CREATED_AT,
    ),
  );
  return { events, artists: [...artistsByName.values()], venues: [...venuesByName.values()] };
}

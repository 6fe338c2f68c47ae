import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { SearchField } from '../../components/forms/SearchField';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { FormScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { RecordRow } from '../../components/records/RecordRow';
import { Spinner } from '../../components/states/Spinner';
import { listVenueGroups, searchRecordGroups } from '../../domain/events/suggestions';
import type { VenueDraft } from '../../domain/records';
import { normalizeLine } from '../../domain/text';
import { UNKNOWN_VENUE } from '../../domain/venues/venueIdentity';
import { useAddressSearch } from '../../hooks/places';
import { useCatalog } from '../../hooks/records/catalog';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { AddressResults } from './AddressResults';
import { GazetteerResults } from './GazetteerResults';

const MAX_RECENT_VENUE_COUNT = 12;
const MAX_MATCHING_VENUE_COUNT = 6;

export function VenueSearchScreen({ navigation }: ScreenProps<'VenueSearch'>): ReactNode {
  const catalog = useCatalog().data;
  const addressSearch = useAddressSearch();
  const [input, setInput] = useState('');
  const query = normalizeLine(input);
  const venueGroups = searchRecordGroups(catalog ? listVenueGroups(catalog) : [], query).slice(
    0,
    query === '' ? MAX_RECENT_VENUE_COUNT : MAX_MATCHING_VENUE_COUNT,
  );

  function selectVenue(selectedVenue: VenueDraft): void {
    navigation.popTo('EventEditor', { selectedVenue }, { merge: true });
  }

  function editVenue(venue: VenueDraft): void {
    navigation.navigate('VenueEditor', { venue });
  }

  return (
    <FormScreen>
      <SheetHeader title="Venue" dismissLabel="Back" />
      <SearchField label="Venue or city" value={input} onChange={setInput} autoFocus />
      {venueGroups.length > 0 && (
        <Section title="Your venues">
          <RowCard>
            {venueGroups.map((group) => (
              <RecordRow
                key={group.record.id}
                group={group}
                query={query}
                trailing={null}
                onPress={() => selectVenue(group.record)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <GazetteerResults
        query={query}
        listedVenues={venueGroups.map((group) => group.record)}
        onSelect={selectVenue}
        onEdit={editVenue}
      />
      <Section
        title={query === '' ? 'Somewhere new' : 'Not listed?'}
        footer={
          query === '' ? 'Or type above to search well-known venues and cities, also offline.' : undefined
        }
      >
        <RowCard>
          {query !== '' && (
            <ListRow
              icon={Globe}
              title={`Search the map for “${query}”`}
              trailing={addressSearch.isPending ? <Spinner /> : undefined}
              onPress={() => !addressSearch.isPending && addressSearch.mutate(query)}
            />
          )}
          {addressSearch.variables === query && (
            <AddressResults
              query={query}
              result={addressSearch.data}
              isError={addressSearch.isError}
              onEdit={editVenue}
            />
          )}
          <ListRow
            icon={Pencil}
            title="Enter it by hand"
            onPress={() => editVenue({ ...UNKNOWN_VENUE, name: query })}
          />
        </RowCard>
      </Section>
    </FormScreen>
  );
}

import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { RecordList } from '../../components/records/RecordList';
import { MessageState } from '../../components/states/MessageState';
import { QueryContent } from '../../components/states/QueryContent';
import { sortRecordGroups } from '../../domain/events/grouping';
import { getMapVenues } from '../../domain/map/locatedVenues';
import type { Catalog, Venue } from '../../domain/records';
import { useCatalog } from '../../hooks/records/catalog';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function VenueListScreen({ navigation, route }: ScreenProps<'VenueList'>): ReactNode {
  const { venueIds } = route.params;
  const catalogQuery = useCatalog();

  function openVenue(venue: Venue): void {
    if (venueIds === 'unlocated') navigation.navigate('VenueEditor', { venue });
    else navigation.navigate('VenueDetail', { venueId: venue.id });
  }

  function renderVenues(catalog: Catalog): ReactNode {
    const { located, unlocated } = getMapVenues(catalog);
    const groups =
      venueIds === 'unlocated' ? unlocated : located.filter(({ record }) => venueIds.includes(record.id));
    if (groups.length === 0) {
      return (
        <MessageState icon={MapPinCheck} title="All done" message="No venue is left in this list.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </MessageState>
      );
    }
    return (
      <RecordList
        items={sortRecordGroups(groups, 'count').map((group) => ({
          group,
          onPress: () => openVenue(group.record),
        }))}
      />
    );
  }

  return (
    <QueryContent query={catalogQuery} subject="your venues">
      {renderVenues}
    </QueryContent>
  );
}

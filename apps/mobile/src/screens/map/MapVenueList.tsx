import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { RecordList } from '../../components/records/RecordList';
import { Banner } from '../../components/states/Banner';
import { layoutStyles } from '../../components/theme';
import { sortRecordGroups } from '../../domain/events/grouping';
import type { MapVenues } from '../../domain/map/locatedVenues';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';

const MAX_NAMED_VENUE_COUNT = 3;

function UnlocatedVenues({ groups }: { groups: MapVenues['unlocated'] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Not on the map yet">
      <RowCard>
        {groups.slice(0, MAX_NAMED_VENUE_COUNT).map(({ record: venue }) => (
          <ListRow
            key={venue.id}
            icon={MapPinOff}
            title={venue.name}
            value="Set position"
            onPress={() => navigation.navigate('VenueEditor', { venue })}
          />
        ))}
        {groups.length > MAX_NAMED_VENUE_COUNT && (
          <ListRow
            title={`See all ${groups.length}`}
            titleColor="accent"
            onPress={() => navigation.navigate('VenueList', { venueIds: 'unlocated' })}
          />
        )}
      </RowCard>
    </Section>
  );
}

export function MapVenueList({
  venues,
  hasOfflineNotice,
}: {
  venues: MapVenues;
  hasOfflineNotice: boolean;
}): ReactNode {
  const { openRecord } = useRecordNavigation();
  const groups = useMemo(() => sortRecordGroups([...venues.located, ...venues.unlocated], 'count'), [venues]);

  return (
    <RecordList
      items={groups.map((group) => ({ group, onPress: () => openRecord(group.record) }))}
      header={
        <View style={layoutStyles.stack}>
          {hasOfflineNotice && (
            <Banner
              icon={CloudOff}
              iconColor="warning"
              title="You’re offline"
              message="The map shows only areas that your phone has kept."
            />
          )}
          {venues.unlocated.length > 0 && <UnlocatedVenues groups={venues.unlocated} />}
        </View>
      }
    />
  );
}

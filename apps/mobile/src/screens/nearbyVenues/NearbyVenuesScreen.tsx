import type { ReactNode } from 'react';
import { RecordList } from '../../components/records/RecordList';
import { QueryContent } from '../../components/states/QueryContent';
import { getCompassPoint } from '../../domain/ar/bearings';
import { findNearbyVenues, formatVenueDistance } from '../../domain/ar/nearbyVenues';
import { getMapVenues } from '../../domain/map/locatedVenues';
import { useCatalog } from '../../hooks/records/catalog';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { useFormatter } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function NearbyVenuesScreen({ route }: ScreenProps<'NearbyVenues'>): ReactNode {
  const catalogQuery = useCatalog();
  const { formatNumber } = useFormatter();
  const { openRecord } = useRecordNavigation();

  return (
    <QueryContent query={catalogQuery} subject="your venues">
      {(catalog) => (
        <RecordList
          items={findNearbyVenues(getMapVenues(catalog).located, route.params.position).map((venue) => ({
            group: venue.group,
            value: `${formatVenueDistance(venue, formatNumber)} ${getCompassPoint(venue.bearingDegrees)}`,
            onPress: () => openRecord(venue.group.record),
          }))}
        />
      )}
    </QueryContent>
  );
}

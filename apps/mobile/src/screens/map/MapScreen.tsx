import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { AddEventButton } from '../../components/events/AddEventButton';
import { MeasuredView } from '../../components/layout/MeasuredView';
import { TabScreen } from '../../components/layout/TabScreen';
import { MessageState } from '../../components/states/MessageState';
import { QueryContent } from '../../components/states/QueryContent';
import { layoutStyles } from '../../components/theme';
import { getMapVenues } from '../../domain/map/locatedVenues';
import type { Catalog } from '../../domain/records';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useCatalog } from '../../hooks/records/catalog';
import { useVisibleCatalog } from '../../hooks/records/useVisibleCatalog';
import { useDependencies } from '../../hooks/useDependencies';
import { ClusteredMap } from './ClusteredMap';
import { MapVenueList } from './MapVenueList';

export function MapScreen(): ReactNode {
  const catalogQuery = useCatalog();
  if (catalogQuery.data?.events.length) return <MapContent catalog={catalogQuery.data} />;

  return (
    <TabScreen title="Map">
      <QueryContent query={catalogQuery} subject="your venues">
        {() => (
          <MessageState title="No venues yet" message="Each concert you log puts its venue on this map.">
            <AddEventButton />
          </MessageState>
        )}
      </QueryContent>
    </TabScreen>
  );
}

function MapContent({ catalog }: { catalog: Catalog }): ReactNode {
  const venues = getMapVenues(useVisibleCatalog(catalog));
  const navigation = useNavigation();
  const { maps } = useDependencies();
  const isOnline = useIsOnline();
  const [chosenView, setChosenView] = useState<'map' | 'list'>();
  const canShowMap = maps !== null && venues.located.length > 0;
  const isMapShown = canShowMap && (chosenView ? chosenView === 'map' : isOnline);

  const arButton = (
    <IconButton
      label="AR view"
      caption="AR"
      icon={Scan}
      variant={isMapShown ? 'floating' : 'surface'}
      onPress={() => navigation.navigate('AugmentedReality')}
    />
  );

  if (isMapShown) {
    return (
      <MeasuredView style={layoutStyles.fill}>
        {(size) => (
          <ClusteredMap maps={maps} size={size} venues={venues}>
            <IconButton
              label="Show as list"
              icon={List}
              variant="floating"
              onPress={() => setChosenView('list')}
            />
            {arButton}
          </ClusteredMap>
        )}
      </MeasuredView>
    );
  }
  return (
    <TabScreen
      title="Venues"
      actions={
        <>
          {canShowMap && (
            <IconButton label="Show as map" icon={MapIcon} onPress={() => setChosenView('map')} />
          )}
          {arButton}
        </>
      }
    >
      <MapVenueList venues={venues} hasOfflineNotice={canShowMap && !isOnline} />
    </TabScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { layoutStyles, spacing, useTheme } from '../../components/theme';
import { createClusterIndex, type MapItem } from '../../domain/map/clustering';
import type { MapVenues } from '../../domain/map/locatedVenues';
import type { Size, Viewport } from '../../domain/map/projection';
import { fitOverviewViewport } from '../../domain/map/viewportFitting';
import type { VenueId } from '../../domain/records';
import { useFormatter } from '../../hooks/useDependencies';
import type { MapMarker, Maps, MapViewHandle } from '../../ports/map/maps';
import { ClusterPin, getClusterPinSize, VENUE_PIN_SIZE, VenuePin } from './MapPins';
import { SelectedVenueCard } from './SelectedVenueCard';

interface ClusteredMapProps {
  maps: Maps;
  size: Size;
  venues: MapVenues;
  /** The buttons in the top right corner. */
  children: ReactNode;
}

export function ClusteredMap({
  maps: { MapView },
  size,
  venues: { located },
  children,
}: ClusteredMapProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  const { formatCount } = useFormatter();
  const mapRef = useRef<MapViewHandle>(null);
  // The area that the floating controls leave free.
  const fitSize = { width: size.width - 80, height: size.height * 0.6 };
  const fitAllVenues = (): Viewport =>
    fitOverviewViewport(
      located.map((group) => group.record),
      fitSize,
    );

  const clusterIndex = useMemo(() => createClusterIndex(located), [located]);
  const [initialViewport] = useState(fitAllVenues);
  const [viewport, setViewport] = useState(initialViewport);
  const [selectedVenueId, setSelectedVenueId] = useState<VenueId>();
  const selectedGroup = located.find((group) => group.record.id === selectedVenueId);

  function showAllVenues(): void {
    mapRef.current?.animateToViewport(fitAllVenues());
  }

  // The tab stays mounted, and a venue added later may lie outside the viewport.
  const handleVenueCountChange = useEffectEvent(showAllVenues);
  useEffect(() => handleVenueCountChange(), [located.length]);

  function expandCluster(clusterId: number): void {
    const expansion = clusterIndex.expandCluster(clusterId, fitSize);
    setSelectedVenueId(undefined);
    if (expansion.type === 'zoom') mapRef.current?.animateToViewport(expansion.viewport);
    else navigation.navigate('VenueList', { venueIds: expansion.groups.map((group) => group.record.id) });
  }

  function createMarker(item: MapItem): MapMarker {
    if (item.type === 'cluster') {
      return {
        key: `${item.clusterId}/${item.venueCount}/${isDark}`,
        label: `Group of ${formatCount(item.venueCount, 'venue')}`,
        position: item.position,
        size: getClusterPinSize(item.venueCount),
        content: <ClusterPin venueCount={item.venueCount} />,
        onPress: () => expandCluster(item.clusterId),
      };
    }
    const { id, name } = item.group.record;
    const isSelected = id === selectedVenueId;
    return {
      key: `${id}/${name}/${isSelected}/${isDark}`,
      label: `Pin: ${name}`,
      position: item.position,
      size: VENUE_PIN_SIZE,
      content: <VenuePin name={name} isSelected={isSelected} />,
      onPress: () => setSelectedVenueId(id),
    };
  }

  return (
    <>
      <MapView
        ref={mapRef}
        size={size}
        initialViewport={initialViewport}
        isInteractive
        markers={clusterIndex.listVisibleItems(viewport, size).map(createMarker)}
        onViewportChange={setViewport}
        onBackgroundPress={() => setSelectedVenueId(undefined)}
      />
      <View style={[layoutStyles.wrappingRow, styles.controls, { top: insets.top + spacing.sm }]}>
        <IconButton
          label={`Fit ${formatCount(located.length, 'venue')} on the screen`}
          caption={formatCount(located.length, 'venue')}
          icon={Maximize}
          variant="floating"
          onPress={showAllVenues}
        />
        <View style={layoutStyles.row}>{children}</View>
      </View>
      {selectedGroup && <SelectedVenueCard group={selectedGroup} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

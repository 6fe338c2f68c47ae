import { useNavigation, useRoute } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { VenueMap } from '../../components/map/StaticMap';
import { getVenueViewport, WORLD_VIEWPORT } from '../../domain/map/viewportFitting';
import type { LocationPrecision } from '../../domain/records';
import type { Coordinates } from '../../domain/venues/coordinates';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { useSetPosition } from './useSetPosition';

export function PositionMapRow({
  position,
  precision,
}: {
  position: Coordinates | null;
  precision: LocationPrecision;
}): ReactNode {
  const navigation = useNavigation();
  const { venue, selection } = useRoute<ScreenProps<'VenueEditor'>['route']>().params;
  const applySelection = useEffectEvent(useSetPosition());
  const initialViewport = position ? getVenueViewport(position, precision) : WORLD_VIEWPORT;

  useEffect(() => {
    if (selection) applySelection(selection.position, selection.precision);
  }, [selection]);

  return (
    <View>
      {position && <VenueMap position={position} precision={precision} height={130} />}
      <ListRow
        icon={Crosshair}
        title="Set on the map"
        onPress={() => navigation.navigate('PositionPicker', { venue, initialViewport })}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Navigation from 'lucide-react-native/icons/navigation';
import Orbit from 'lucide-react-native/icons/orbit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { layoutStyles } from '../../components/theme';
import type { Venue } from '../../domain/records';
import { hasCoordinates } from '../../domain/venues/coordinates';
import { useOpenRoute } from '../../hooks/records/calendarAndRoute';
import { useDependencies } from '../../hooks/useDependencies';

export function VenueActions({ venue }: { venue: Venue }): ReactNode {
  const navigation = useNavigation();
  const { maps } = useDependencies();
  const openRoute = useOpenRoute();

  return (
    <View style={layoutStyles.wrappingRow}>
      {hasCoordinates(venue) ? (
        maps && (
          <Button
            label="Fly over"
            icon={Orbit}
            style={styles.button}
            onPress={() => navigation.navigate('FlyOver', { venue })}
          />
        )
      ) : (
        <Button
          label="Set position"
          icon={Crosshair}
          style={styles.button}
          onPress={() => navigation.navigate('VenueEditor', { venue })}
        />
      )}
      <Button
        label="Route"
        icon={Navigation}
        variant="secondary"
        style={styles.button}
        onPress={() => openRoute(venue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });

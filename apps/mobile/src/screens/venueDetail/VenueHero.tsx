import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTitleVariant, Hero } from '../../components/headers/Hero';
import { VenueMap } from '../../components/map/StaticMap';
import { AppText } from '../../components/text/AppText';
import { spacing } from '../../components/theme';
import type { Venue } from '../../domain/records';
import type { Coordinates } from '../../domain/venues/coordinates';
import { describeVenueLocation } from '../../domain/venues/countries';

const MAP_HEIGHT = 220;

/** Shows a map of `mapPosition`, or cover art without one. */
export function VenueHero({
  venue,
  mapPosition,
}: {
  venue: Venue;
  mapPosition: Coordinates | null;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const subtitle = describeVenueLocation(venue);
  if (!mapPosition) return <Hero title={venue.name} subtitle={subtitle} />;

  return (
    <>
      <VenueMap position={mapPosition} precision={venue.locationPrecision} height={insets.top + MAP_HEIGHT} />
      <View style={styles.texts}>
        <AppText role="heading" variant={getTitleVariant(venue.name)}>
          {venue.name}
        </AppText>
        <AppText color="textSecondary">{subtitle}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg } });

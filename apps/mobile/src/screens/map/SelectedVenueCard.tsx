import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Thumbnail } from '../../components/art/Cover';
import { Touchable } from '../../components/controls/Touchable';
import { RowChevron } from '../../components/layout/ListRow';
import { AppText } from '../../components/text/AppText';
import { FLOATING_SHADOW, layoutStyles, radii, spacing, useTheme } from '../../components/theme';
import { joinDetails } from '../../domain/formatter';
import type { LocatedVenueGroup } from '../../domain/map/locatedVenues';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { useFormatter } from '../../hooks/useDependencies';

export function SelectedVenueCard({
  group: { record: venue, events },
}: {
  group: LocatedVenueGroup;
}): ReactNode {
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const { openRecord } = useRecordNavigation();
  const details = joinDetails(
    venue.city,
    formatCount(events.length, 'concert'),
    venue.locationPrecision === 'city' && 'Approximate position',
  );

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Touchable
        label={`${venue.name}, ${details}`}
        onPress={() => openRecord(venue)}
        style={[layoutStyles.row, styles.content]}
      >
        <Thumbnail name={venue.name} size={60} />
        <View style={layoutStyles.fill}>
          <AppText variant="card" numberOfLines={2}>
            {venue.name}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        </View>
        <RowChevron />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The gap below the card keeps the map provider's attribution visible.
  card: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl + spacing.xs,
    left: spacing.lg,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: spacing.md, padding: spacing.md },
});

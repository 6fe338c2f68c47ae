import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandRings } from '../../components/art/BrandRings';
import { TotalFigures } from '../../components/layout/Figures';
import { AppText, FontScalingContext } from '../../components/text/AppText';
import { fixedColors, layoutStyles, spacing } from '../../components/theme';
import { BRAND_COVER } from '../../domain/coverArt';
import type { RoleFilter } from '../../domain/events/eventFilter';
import { pluralizeNoun } from '../../domain/formatter';
import type { EventSummary } from '../../domain/records';
import { useStatistics } from '../../hooks/statistics/statistics';
import { useFormatter } from '../../hooks/useDependencies';

/** 9:16, the format of a story: 1080 by 1920 pixels on a 3x screen. */
export const POSTER_SIZE = { width: 360, height: 640 };
const TOP_ENTRY_COUNT = 3;
const { dark } = BRAND_COVER.palette;

export function YearPoster({
  events,
  year,
  role,
}: {
  events: EventSummary[];
  year: number;
  role: RoleFilter;
}): ReactNode {
  const { formatNumber } = useFormatter();
  const { totals, rankings, events: yearEvents } = useStatistics(events, { year, role });
  const isMusician = yearEvents.every((event) => event.role === 'played');
  // A musician's top artist is their own band, so their poster lists cities.
  const topEntries = (isMusician ? rankings.cities : rankings.artists).slice(0, TOP_ENTRY_COUNT);

  return (
    <FontScalingContext value={false}>
      <View style={styles.poster}>
        <BrandRings size={460} style={styles.rings} />
        <LinearGradient
          colors={[`${dark}00`, dark]}
          locations={[0.22, 0.58]}
          style={layoutStyles.passiveOverlay}
        />
        <AppText
          variant="overline"
          color="onMedia"
          style={styles.heading}
        >{`My ${year}, ${isMusician ? 'on stage' : 'live'}`}</AppText>
        <AppText variant="title" color="onMedia" style={styles.count}>
          {formatNumber(totals.eventCount)}
        </AppText>
        <AppText variant="title" color="onMedia" style={styles.noun}>
          {pluralizeNoun(totals.eventCount, 'concert')}
        </AppText>
        {topEntries.map((entry, index) => (
          <View key={entry.key} style={[layoutStyles.row, styles.row]}>
            <AppText
              variant="section"
              color={index === 0 ? 'onMediaAccent' : 'onMedia'}
              numberOfLines={1}
              style={layoutStyles.fill}
            >
              {entry.name}
            </AppText>
            <AppText color="onMedia">{`${formatNumber(entry.events.length)}×`}</AppText>
          </View>
        ))}
        <View style={[styles.row, styles.totals]}>
          <TotalFigures
            totals={totals}
            keys={[isMusician ? 'cityCount' : 'artistCount', 'venueCount', 'countryCount']}
            isOnMedia
          />
        </View>
        <AppText variant="overline" color="onMediaAccent">
          Concert History
        </AppText>
      </View>
    </FontScalingContext>
  );
}

const styles = StyleSheet.create({
  poster: { ...POSTER_SIZE, padding: spacing.xl, overflow: 'hidden', backgroundColor: dark },
  rings: { top: -100, right: -125 },
  heading: { flex: 1, letterSpacing: 1.6 },
  count: { fontSize: 120, lineHeight: 130, letterSpacing: -5, marginBottom: -spacing.lg },
  noun: { fontSize: 28, marginBottom: spacing.lg },
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: fixedColors.mediaSeparator },
  totals: { paddingVertical: 20 },
});

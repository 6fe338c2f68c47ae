import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandRings } from '../../../components/art/BrandRings';
import { TotalFigures } from '../../../components/layout/Figures';
import { AppText } from '../../../components/text/AppText';
import { Badge } from '../../../components/text/Badge';
import { layoutStyles, radii, spacing } from '../../../components/theme';
import { BRAND_COVER } from '../../../domain/coverArt';
import type { EventTotals } from '../../../domain/events/eventRelations';
import { pluralizeNoun } from '../../../domain/formatter';
import { useFormatter } from '../../../hooks/useDependencies';

const { dark } = BRAND_COVER.palette;

export function TotalsCard({
  totals,
  period,
  badge,
}: {
  totals: EventTotals;
  period: string;
  badge?: string;
}): ReactNode {
  const count = useFormatter().formatNumber(totals.eventCount);
  const caption = `${pluralizeNoun(totals.eventCount, 'concert')} ${period}`;

  return (
    <View style={styles.card}>
      <BrandRings size={240} style={styles.rings} />
      <LinearGradient
        colors={[`${dark}00`, dark]}
        locations={[0.25, 0.72]}
        style={layoutStyles.passiveOverlay}
      />
      {badge !== undefined && (
        <View style={styles.badge}>
          <Badge label={badge} color="onMedia" />
        </View>
      )}
      <View accessible role="group" aria-label={`${count} ${caption}`}>
        <AppText variant="title" color="onMedia" style={styles.count}>
          {count}
        </AppText>
        <AppText color="onMedia">{caption}</AppText>
      </View>
      <TotalFigures
        totals={totals}
        keys={['artistCount', 'venueCount', 'cityCount', 'countryCount']}
        isOnMedia
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: dark,
  },
  rings: { top: -82, right: -68 },
  badge: { position: 'absolute', top: spacing.md, right: spacing.md },
  count: { fontSize: 60, lineHeight: 68, letterSpacing: -2, marginBottom: -spacing.xs },
});

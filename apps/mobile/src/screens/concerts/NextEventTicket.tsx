import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { CoverArt } from '../../components/art/CoverArt';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { fixedColors, layoutStyles, radii, spacing, useTheme } from '../../components/theme';
import { getCoverDesign } from '../../domain/coverArt';
import { countDaysBetween } from '../../domain/dates';
import type { EventRowContext } from '../../domain/events/eventRowContext';
import { getEventTitle } from '../../domain/events/eventTitle';
import { joinDetails, pluralizeNoun } from '../../domain/formatter';
import type { EventSummary } from '../../domain/records';
import { useFormatter } from '../../hooks/useDependencies';

const NOTCH_RADIUS = 9;

function Perforation(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width="100%" height="100%">
        <Line
          x1="50%"
          y1={0}
          x2="50%"
          y2="100%"
          stroke={fixedColors.mediaSeparator}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
        <Circle cx="50%" cy={0} r={NOTCH_RADIUS} fill={colors.background} />
        <Circle cx="50%" cy="100%" r={NOTCH_RADIUS} fill={colors.background} />
      </Svg>
    </View>
  );
}

export function NextEventTicket({
  event,
  context,
}: {
  event: EventSummary;
  context: EventRowContext;
}): ReactNode {
  const { formatDate, formatNumber, formatCount } = useFormatter();
  const title = getEventTitle(event);
  const design = getCoverDesign(title);
  const { dark, light } = design.palette;
  const dayCount = countDaysBetween(context.today, event.date);
  const details = joinDetails(formatDate(event.date, 'weekdayAndDay'), event.venue.name);
  const countdown = dayCount === 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`;

  return (
    <Touchable
      label={`Next up: ${title}, ${countdown}, ${details}`}
      onPress={() => context.onSelect(event)}
      style={[styles.ticket, { backgroundColor: dark }]}
    >
      <View style={styles.body}>
        <CoverArt design={design} style={styles.art} />
        <LinearGradient
          colors={[dark, `${dark}8C`]}
          start={{ x: 0.42, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={layoutStyles.passiveOverlay}
        />
        <AppText variant="overline" style={{ color: light }}>
          Next up
        </AppText>
        <AppText variant="section" color="onMedia" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="onMedia" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      <View style={[layoutStyles.centered, styles.stub]}>
        <Perforation />
        <AppText variant={dayCount === 0 ? 'section' : 'title'} color="onMedia">
          {dayCount === 0 ? 'Today' : formatNumber(dayCount)}
        </AppText>
        {dayCount > 0 && (
          <AppText variant="detail" color="onMedia">
            {pluralizeNoun(dayCount, 'day')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ticket: {
    minHeight: 108,
    flexDirection: 'row',
    marginTop: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  body: { flex: 1, justifyContent: 'center', gap: 2, padding: spacing.lg },
  art: { left: '42%' },
  stub: { minWidth: 90, paddingHorizontal: spacing.md },
  perforation: { position: 'absolute', top: 0, bottom: 0, left: -NOTCH_RADIUS, width: 2 * NOTCH_RADIUS },
});

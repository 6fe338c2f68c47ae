import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEventBadges } from '../../components/events/eventBadges';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { RatingStars } from '../../components/text/RatingStars';
import { layoutStyles, spacing } from '../../components/theme';
import { countDaysBetween } from '../../domain/dates';
import { getEventOrdinals } from '../../domain/events/eventRelations';
import { getEventStatus } from '../../domain/events/eventStatus';
import { formatOrdinal, joinDetails } from '../../domain/formatter';
import type { EventSummary } from '../../domain/records';
import { useToday } from '../../hooks/device/useToday';
import { useFormatter } from '../../hooks/useDependencies';
import { useSession } from '../../hooks/useServiceContext';

export function EventFacts({
  event,
  allEvents,
}: {
  event: EventSummary;
  allEvents: EventSummary[];
}): ReactNode {
  const { formatDate, formatNumber, formatCount } = useFormatter();
  const today = useToday();
  const ordinals = useMemo(() => getEventOrdinals(allEvents, event), [allEvents, event]);
  const badges = getEventBadges(event, today, useSession().accountSession !== null);

  const dateText = event.endDate
    ? `${formatDate(event.date, 'medium')} – ${formatDate(event.endDate, 'medium')}`
    : formatDate(event.date, 'full');
  const contextText = joinDetails(
    getEventStatus(event, today) === 'planned'
      ? `In ${formatCount(countDaysBetween(today, event.date), 'day')}`
      : `Concert no. ${formatNumber(ordinals.overall)}`,
    event.title === null && `${formatOrdinal(ordinals.headliner)} time with this artist`,
  );

  return (
    <View style={styles.facts}>
      <View>
        <View style={[layoutStyles.wrappingRow, styles.dateRow]}>
          <AppText variant="headline" style={layoutStyles.shrink}>
            {dateText}
          </AppText>
          {event.rating !== null && <RatingStars rating={event.rating} size={17} />}
        </View>
        {!event.cancelled && (
          <AppText variant="detail" color="textSecondary">
            {contextText}
          </AppText>
        )}
      </View>
      {badges.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      {event.companions !== null && (
        <View style={layoutStyles.row}>
          <Icon icon={Users} size={16} />
          <AppText variant="detail" style={layoutStyles.fill}>
            {event.companions}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  dateRow: { justifyContent: 'space-between', rowGap: 2, paddingBottom: 2 },
});

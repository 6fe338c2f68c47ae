import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/art/Cover';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { RatingStars } from '../../../components/text/RatingStars';
import { layoutStyles, spacing } from '../../../components/theme';
import { getEventTitle } from '../../../domain/events/eventTitle';
import { formatOrdinal, joinDetails } from '../../../domain/formatter';
import type { EventSummary } from '../../../domain/records';
import type { Milestone } from '../../../domain/statistics/highlights';
import { useCoverPhotoUris } from '../../../hooks/photos/photos';
import { useOpenEventSelection } from '../../../hooks/statistics/statistics';
import { useFormatter } from '../../../hooks/useDependencies';
import { StatisticsCard } from './StatisticsCard';

const TOP_EVENT_COUNT = 3;

interface HighlightRowProps {
  event: EventSummary;
  /** The spoken form of `children`. */
  markLabel: string;
  children: ReactNode;
}

function HighlightRow({ event, markLabel, children }: HighlightRowProps): ReactNode {
  const navigation = useNavigation();
  const photoUri = useCoverPhotoUris()?.get(event.id);
  const title = getEventTitle(event);
  const details = joinDetails(useFormatter().formatDate(event.date, 'medium'), event.venue.name);

  return (
    <Touchable
      label={`${markLabel}: ${title}, ${details}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[layoutStyles.row, styles.row]}
    >
      <Thumbnail name={title} photoUri={photoUri} size={44} />
      <View style={layoutStyles.fill}>
        <AppText numberOfLines={1}>{title}</AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {details}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

export function MilestonesCard({ milestones }: { milestones: Milestone[] }): ReactNode {
  if (milestones.length === 0) return null;
  return (
    <StatisticsCard title="Milestones">
      {milestones.map(({ ordinal, event }) => (
        <HighlightRow key={ordinal} event={event} markLabel={`${formatOrdinal(ordinal)} concert`}>
          <AppText variant="card" color="accent">
            {formatOrdinal(ordinal)}
          </AppText>
        </HighlightRow>
      ))}
    </StatisticsCard>
  );
}

export function BestRatedCard({ events }: { events: EventSummary[] }): ReactNode {
  const { formatCount } = useFormatter();
  const openEventSelection = useOpenEventSelection();
  const rating = events[0]?.rating;
  if (!rating) return null;

  return (
    <StatisticsCard title="Best-rated shows" onSeeAll={() => openEventSelection('Best-rated shows', events)}>
      {events.slice(0, TOP_EVENT_COUNT).map((event) => (
        <HighlightRow key={event.id} event={event} markLabel={formatCount(rating, 'star')}>
          <RatingStars rating={rating} />
        </HighlightRow>
      ))}
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, paddingVertical: 6 } });

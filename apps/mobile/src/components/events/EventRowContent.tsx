import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEventTitle, getSupportNames } from '../../domain/events/eventTitle';
import { joinDetails } from '../../domain/formatter';
import type { EventSummary } from '../../domain/records';
import { Thumbnail } from '../art/Cover';
import { AppText } from '../text/AppText';
import { Badge, type BadgeProps } from '../text/Badge';
import { RatingStars } from '../text/RatingStars';
import { layoutStyles, spacing } from '../theme';
import { DateBlock } from './DateBlock';

/** What the surrounding screen or section already states, and the row therefore omits. */
export type EventRowScope = 'none' | 'artist' | 'tour' | 'venue';

interface EventRowContentProps {
  event: EventSummary;
  scope: EventRowScope;
  isYearVisible: boolean;
  badges: BadgeProps[];
  photoUri?: string;
}

function getRowTexts(
  event: EventSummary,
  scope: EventRowScope,
): { title: string; suffix?: string; subtitle: string } {
  const { venue } = event;
  if (scope === 'tour') return { title: venue.name, subtitle: joinDetails(venue.city, event.title) };
  if (scope === 'artist')
    return { title: venue.name, subtitle: joinDetails(venue.city, event.title ?? event.tourName) };

  const supportNames = getSupportNames(event);
  return {
    title: getEventTitle(event),
    suffix:
      supportNames.length > 1 ? `${event.artists.length} artists` : supportNames[0] && `+ ${supportNames[0]}`,
    subtitle: scope === 'venue' ? (event.tourName ?? '') : joinDetails(venue.name, venue.city),
  };
}

export function EventRowContent({
  event,
  scope,
  isYearVisible,
  badges,
  photoUri,
}: EventRowContentProps): ReactNode {
  const { title, suffix, subtitle } = getRowTexts(event, scope);
  return (
    <View style={styles.row}>
      <DateBlock date={event.date} isYearVisible={isYearVisible} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" color={event.cancelled ? 'textSecondary' : 'text'} numberOfLines={2}>
          {title}
          {suffix !== undefined && (
            <AppText variant="detail" color="textSecondary">{`  ${suffix.replace(' ', '\u00A0')}`}</AppText>
          )}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {(event.rating !== null || badges.length > 0) && (
          <View style={[layoutStyles.wrappingRow, styles.marks]}>
            {event.rating !== null && <RatingStars rating={event.rating} />}
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      <Thumbnail name={title} photoUri={photoUri} size={56} />
    </View>
  );
}

export const EVENT_ROW_HEIGHT = 78;

const styles = StyleSheet.create({
  row: {
    minHeight: EVENT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  marks: { marginTop: 2, gap: spacing.xs, columnGap: 6 },
});

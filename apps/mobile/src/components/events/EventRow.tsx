import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { EventRowContext } from '../../domain/events/eventRowContext';
import { getEventTitle } from '../../domain/events/eventTitle';
import type { EventSummary } from '../../domain/records';
import { useFormatter } from '../../hooks/useDependencies';
import { fixedColors } from '../theme';
import { getEventBadges } from './eventBadges';
import { EventRowContent, type EventRowScope } from './EventRowContent';
import { SwipeableRow } from './SwipeableRow';

interface EventRowProps {
  event: EventSummary;
  context: EventRowContext;
  scope: EventRowScope;
  isYearVisible: boolean;
}

export function EventRow({ event, context, scope, isYearVisible }: EventRowProps): ReactNode {
  const { formatDate, formatCount } = useFormatter();
  const badges = getEventBadges(event, context.today, context.isSignedIn);
  const labelParts = [
    getEventTitle(event),
    event.venue.name,
    event.venue.city,
    formatDate(event.date, 'long'),
    event.rating !== null && formatCount(event.rating, 'star'),
    ...badges.map((badge) => badge.label),
  ];

  return (
    <SwipeableRow
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => context.onSelect(event)}
      leadingActions={[
        {
          label: 'Add to calendar',
          icon: CalendarPlus,
          backgroundColor: fixedColors.calendarAction,
          onPress: () => context.onAddToCalendar(event),
        },
        {
          label: 'Route',
          icon: Navigation,
          backgroundColor: fixedColors.routeAction,
          onPress: () => context.onRoute(event),
        },
      ]}
      trailingActions={[
        {
          label: 'Delete',
          icon: Trash,
          backgroundColor: fixedColors.deleteAction,
          onPress: () => context.onDelete(event),
        },
      ]}
    >
      <EventRowContent
        event={event}
        scope={scope}
        isYearVisible={isYearVisible}
        badges={badges}
        photoUri={context.coverPhotoUris?.get(event.id)}
      />
    </SwipeableRow>
  );
}

import { RETENTION_DAYS } from '@concert-history/protocol/limits';
import { LegendList } from '@legendapp/list/react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../components/art/Cover';
import { TextButton } from '../../components/controls/TextButton';
import { ListRow } from '../../components/layout/ListRow';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { MessageState } from '../../components/states/MessageState';
import { QueryContent } from '../../components/states/QueryContent';
import { AppText } from '../../components/text/AppText';
import { layoutStyles } from '../../components/theme';
import { getEventTitle } from '../../domain/events/eventTitle';
import { countRemainingRetentionDays } from '../../domain/events/retention';
import { joinDetails } from '../../domain/formatter';
import type { EventSummary } from '../../domain/records';
import { useDeletedEventConflicts, useDiscardTextConflicts } from '../../hooks/account/textConflicts';
import { useDeletedEvents, useRestoreEvent } from '../../hooks/records/events';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';

const RETENTION_NOTE = `Deleted concerts stay here for ${RETENTION_DAYS} days. Then they are removed for good, with their photos.`;
const CONFLICT_NOTE =
  'A concert with a changed note or setlist stays until you restore it or discard that text.';

export function RecentlyDeletedScreen(): ReactNode {
  const deletedEventsQuery = useDeletedEvents();
  return (
    <QueryContent query={deletedEventsQuery} subject="your deleted concerts">
      {(events) =>
        events.length > 0 ? (
          <DeletedEventList events={events} />
        ) : (
          <MessageState icon={Trash} title="Nothing deleted" message={RETENTION_NOTE} />
        )
      }
    </QueryContent>
  );
}

function DeletedEventList({ events }: { events: EventSummary[] }): ReactNode {
  const { clock } = useDependencies();
  const { formatDate, formatCount } = useFormatter();
  const paddingBottom = useBottomPadding();
  const restoreEvent = useRestoreEvent();
  const conflictsByEventId = useDeletedEventConflicts();
  const discardConflicts = useDiscardTextConflicts();
  const orderedEvents = [
    ...events.filter((event) => conflictsByEventId.has(event.id)),
    ...events.filter((event) => !conflictsByEventId.has(event.id)),
  ];

  function renderRow({ item: event }: { item: EventSummary }): ReactNode {
    const title = getEventTitle(event);
    const remainingDays = formatCount(countRemainingRetentionDays(event.updatedAt, clock.getNow()), 'day');
    const conflicts = conflictsByEventId.get(event.id);
    const retention = conflicts?.[0] ? `Has a changed ${conflicts[0].field}` : `${remainingDays} left`;
    return (
      <ListRow
        title={title}
        subtitle={`${joinDetails(formatDate(event.date, 'medium'), event.venue.name)}\n${retention}`}
        leading={<Thumbnail name={title} size={56} />}
        trailing={
          <View>
            <TextButton
              label="Restore"
              accessibilityLabel={`Restore ${title}`}
              onPress={() => restoreEvent.mutate(event.id)}
            />
            {conflicts && (
              <TextButton
                label="Discard"
                color="danger"
                accessibilityLabel={`Discard the changed text of ${title}`}
                onPress={() => void discardConflicts(conflicts)}
              />
            )}
          </View>
        }
      />
    );
  }

  return (
    <LegendList
      data={orderedEvents}
      extraData={conflictsByEventId}
      keyExtractor={(event) => event.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <AppText variant="detail" color="textSecondary">
          {conflictsByEventId.size > 0 ? `${RETENTION_NOTE} ${CONFLICT_NOTE}` : RETENTION_NOTE}
        </AppText>
      }
      ListHeaderComponentStyle={layoutStyles.listHeader}
      recycleItems
      style={layoutStyles.fill}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

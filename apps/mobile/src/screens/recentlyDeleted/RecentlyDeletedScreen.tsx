import { RETENTION_DAYS } from '@concert-history/protocol/limits';
import { LegendList } from '@legendapp/list/react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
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
import { useDeletedEvents, useRestoreEvent } from '../../hooks/records/events';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';

const RETENTION_NOTE = `Deleted concerts stay here for ${RETENTION_DAYS} days. Then they are removed for good, with their photos.`;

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

  function renderRow({ item: event }: { item: EventSummary }): ReactNode {
    const title = getEventTitle(event);
    const remainingDays = formatCount(countRemainingRetentionDays(event.updatedAt, clock.getNow()), 'day');
    return (
      <ListRow
        title={title}
        subtitle={`${joinDetails(formatDate(event.date, 'medium'), event.venue.name)}\n${remainingDays} left`}
        leading={<Thumbnail name={title} size={56} />}
        trailing={
          <TextButton
            label="Restore"
            accessibilityLabel={`Restore ${title}`}
            onPress={() => restoreEvent.mutate(event.id)}
          />
        }
      />
    );
  }

  return (
    <LegendList
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <AppText variant="detail" color="textSecondary">
          {RETENTION_NOTE}
        </AppText>
      }
      ListHeaderComponentStyle={layoutStyles.listHeader}
      recycleItems
      style={layoutStyles.fill}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Hero } from '../../components/headers/Hero';
import { HeroHeader, useHeroCollapse } from '../../components/headers/HeroHeader';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { MissingRecordState } from '../../components/states/MissingRecordState';
import { QueryContent } from '../../components/states/QueryContent';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { spacing } from '../../components/theme';
import { formatSupportNames, getEventTitle } from '../../domain/events/eventTitle';
import { createEventDraft, createNextDateDraft } from '../../domain/forms/eventForm';
import type { EventSummary } from '../../domain/records';
import { useCoverPhotoUris } from '../../hooks/photos/photos';
import { useCatalog } from '../../hooks/records/catalog';
import { useDeleteEvent } from '../../hooks/records/events';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { EventActions } from './EventActions';
import { EventFacts } from './EventFacts';
import { EventPhotos } from './EventPhotos';
import { LineUp } from './LineUp';
import { Setlist } from './Setlist';
import { TextConflicts } from './TextConflicts';
import { VenueCard } from './VenueCard';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const catalogQuery = useCatalog();
  return (
    <QueryContent query={catalogQuery} subject="this concert">
      {({ events }) => {
        const event = events.find(({ id }) => id === route.params.eventId);
        return event ? (
          <EventDetail key={event.id} event={event} allEvents={events} />
        ) : (
          <MissingRecordState noun="concert" />
        );
      }}
    </QueryContent>
  );
}

function EventDetail({ event, allEvents }: { event: EventSummary; allEvents: EventSummary[] }): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const { isCollapsed, onScroll } = useHeroCollapse();
  const deleteEvent = useDeleteEvent(() => navigation.goBack());
  const coverPhotoUri = useCoverPhotoUris()?.get(event.id);
  const title = getEventTitle(event);

  function addAnotherDate(): void {
    navigation.navigate('EventEditor', { draft: createNextDateDraft(event) });
  }

  return (
    <ScrollView onScroll={onScroll} scrollEventThrottle={32} contentContainerStyle={{ paddingBottom }}>
      <HeroHeader
        title={title}
        isCollapsed={isCollapsed}
        editing={{
          onEdit: () => navigation.navigate('EventEditor', { draft: createEventDraft(event) }),
          menuActions: [
            { label: 'Add another date', onSelect: addAnotherDate },
            { label: 'Delete concert', isDestructive: true, onSelect: () => void deleteEvent(event) },
          ],
        }}
      />
      <Hero
        title={title}
        overline={event.tourName}
        subtitle={formatSupportNames(event)}
        photoUri={coverPhotoUri}
      />
      <View style={styles.content}>
        <EventFacts event={event} allEvents={allEvents} />
        <TextConflicts event={event} />
        <EventActions event={event} />
        {event.note !== null && <AppText selectable>{event.note}</AppText>}
        <EventPhotos event={event} />
        <VenueCard venue={event.venue} allEvents={allEvents} />
        <LineUp event={event} />
        {event.setlist !== null && <Setlist setlist={event.setlist} />}
        <RowCard>
          <ListRow
            icon={CopyPlus}
            title="Add another date"
            subtitle="With the same artists and tour"
            onPress={addAnotherDate}
          />
          <ListRow
            leading={<Icon icon={Trash} color="danger" />}
            title="Delete this concert"
            titleColor="danger"
            trailing={null}
            onPress={() => void deleteEvent(event)}
          />
        </RowCard>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

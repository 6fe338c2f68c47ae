import { useNavigation } from '@react-navigation/native';
import type { EventRowContext } from '../../domain/events/eventRowContext';
import { useToday } from '../device/useToday';
import { useCoverPhotoUris } from '../photos/photos';
import { useSession } from '../useServiceContext';
import { useAddToCalendar, useOpenRoute } from './calendarAndRoute';
import { useDeleteEvent } from './events';

/** Gives the rows of every event list the same marks and actions. */
export function useEventRowContext(): EventRowContext {
  const navigation = useNavigation();
  const today = useToday();
  const coverPhotoUris = useCoverPhotoUris();
  const addToCalendar = useAddToCalendar();
  const openRoute = useOpenRoute();
  const isSignedIn = useSession().accountSession !== null;
  const deleteEvent = useDeleteEvent();

  return {
    today,
    isSignedIn,
    coverPhotoUris,
    onAddToCalendar: addToCalendar,
    onRoute: (event) => openRoute(event.venue),
    onSelect: (event) => navigation.navigate('EventDetail', { eventId: event.id }),
    onDelete: (event) => void deleteEvent(event),
  };
}

import { useNavigation } from '@react-navigation/native';
import type { EventRowContext } from '../../domain/events/eventRowContext';
import { useToday } from '../useToday';
import { useDeleteEvent } from './events';

/** Gives the rows of every event list the same marks and actions. */
export function useEventRowContext(): EventRowContext {
  const navigation = useNavigation();
  const today = useToday();
  const deleteEvent = useDeleteEvent();

  return {
    today,
    onSelect: (event) => navigation.navigate('EventDetail', { eventId: event.id }),
    onDelete: (event) => void deleteEvent(event),
  };
}

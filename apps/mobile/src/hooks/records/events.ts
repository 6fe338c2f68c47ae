import { RETENTION_DAYS } from '@concert-history/protocol/limits';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { listDeletedEvents } from '../../database/records/catalogRepository';
import { deleteEvent } from '../../database/records/eventRepository';
import { removeCatalogEvent, upsertCatalogEvent } from '../../domain/events/catalog';
import { getEventTitle } from '../../domain/events/eventTitle';
import type { EventDraft, EventId, EventSummary } from '../../domain/records';
import { restoreEvent } from '../../services/records/restoreEvent';
import { saveEvent, type SaveEventResult } from '../../services/records/saveEvent';
import type { Mutation } from '../queryClient';
import { useMutationSuccessEffect } from '../useMutationSuccessEffect';
import { useServiceContext } from '../useServiceContext';
import { recordKeys, useCatalogCache } from './catalog';

const saveEventKey = [...recordKeys.all, 'saveEvent'];

export function useEventSavedEffect(onSaved: () => void): void {
  useMutationSuccessEffect(saveEventKey, onSaved);
}

export function useSaveEvent(): Mutation<EventDraft, SaveEventResult> {
  const context = useServiceContext();
  const { patchCatalog, reloadCatalog } = useCatalogCache();
  return useMutation({
    mutationKey: saveEventKey,
    mutationFn: (draft) => saveEvent(context, draft),
    onSuccess({ event, isReloadRequired }) {
      context.haptics.playEffect('success');
      return isReloadRequired
        ? reloadCatalog()
        : patchCatalog((catalog) => upsertCatalogEvent(catalog, event));
    },
    meta: { errorMessage: 'Couldn’t save this concert. What you entered is still here, so try again.' },
  });
}

/** The returned function asks for confirmation, and calls `onDeleted` after the deletion. */
export function useDeleteEvent(onDeleted?: () => void): (event: EventSummary) => Promise<void> {
  const { database, clock, dialogs, haptics } = useServiceContext();
  const { patchCatalog } = useCatalogCache();
  const { mutate } = useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (eventId: EventId) => deleteEvent(database, eventId, clock.getNow().toISOString()),
    onSuccess(_, eventId) {
      haptics.playEffect('warning');
      onDeleted?.();
      return patchCatalog((catalog) => removeCatalogEvent(catalog, eventId));
    },
    meta: { errorMessage: 'Couldn’t delete this concert. Try again.' },
  });

  return async (event) => {
    const choice = await dialogs.showDialog({
      title: 'Delete this concert?',
      message: `${getEventTitle(event)} at ${event.venue.name} stays in Settings under Recently deleted for ${RETENTION_DAYS} days.`,
      buttons: [{ value: 'delete', label: 'Delete', isDestructive: true }],
      dismissLabel: 'Cancel',
    });
    if (choice === 'delete') mutate(event.id);
  };
}

export function useDeletedEvents(): UseQueryResult<EventSummary[]> {
  const { database } = useServiceContext();
  return useQuery({ queryKey: recordKeys.deletedEvents, queryFn: () => listDeletedEvents(database) });
}

export function useRestoreEvent(): Mutation<EventId> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (eventId) => restoreEvent(context, eventId),
    async onSuccess() {
      await reloadCatalog();
      toast.success('Concert restored');
    },
    meta: { errorMessage: 'Couldn’t restore this concert. Try again.' },
  });
}

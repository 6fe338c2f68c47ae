import { useMutation, useQuery } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { listDeletedEventConflicts, listTextConflicts } from '../../database/sync/conflictRepository';
import { groupByKey } from '../../domain/collections';
import type { EventId } from '../../domain/records';
import type { ConflictChoice, TextConflict } from '../../domain/sync/textConflicts';
import { resolveTextConflict, type ResolveConflictResult } from '../../services/sync/resolveTextConflict';
import type { Mutation } from '../queryClient';
import { recordKeys, useCatalogCache } from '../records/catalog';
import { useServiceContext } from '../useServiceContext';

const MAX_PREVIEW_LENGTH = 200;

export function useTextConflicts(eventId: EventId): TextConflict[] {
  const { database } = useServiceContext();
  return (
    useQuery({
      queryKey: [...recordKeys.all, 'textConflicts', eventId],
      queryFn: () => listTextConflicts(database, eventId),
    }).data ?? []
  );
}

export function useResolveTextConflict(
  conflict: TextConflict,
): Mutation<ConflictChoice, ResolveConflictResult> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (choice) => resolveTextConflict(context, conflict, choice),
    onSuccess({ status }) {
      if (status === 'tooLong')
        toast.error('Together they are too long. Keep one, or shorten this one first.');
      return reloadCatalog();
    },
    meta: { errorMessage: 'Couldn’t save your choice. Try again.' },
  });
}

export function useDeletedEventConflicts(): Map<EventId, TextConflict[]> {
  const { database } = useServiceContext();
  const { data: conflicts = [] } = useQuery({
    queryKey: [...recordKeys.deletedEvents, 'textConflicts'],
    queryFn: () => listDeletedEventConflicts(database),
  });
  return groupByKey(conflicts, (conflict) => conflict.eventId);
}

function formatPreview({ otherText }: TextConflict): string {
  const preview = [...otherText].slice(0, MAX_PREVIEW_LENGTH).join('');
  return `“${preview}${preview === otherText ? '' : '…'}”`;
}

/** The returned function shows the conflicting texts of one deleted event, and discards them if the user confirms. */
export function useDiscardTextConflicts(): (conflicts: TextConflict[]) => Promise<void> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  const { mutate } = useMutation({
    async mutationFn(conflicts: TextConflict[]) {
      for (const conflict of conflicts) await resolveTextConflict(context, conflict, 'keepCurrent');
    },
    onSettled: reloadCatalog,
    meta: { errorMessage: 'Couldn’t discard the text. Try again.' },
  });

  return async (conflicts) => {
    const choice = await context.dialogs.showDialog({
      title: 'Discard this text?',
      message: [...conflicts.map(formatPreview), 'To keep it, restore the concert instead.'].join('\n\n'),
      buttons: [{ value: 'discard', label: 'Discard', isDestructive: true }],
      dismissLabel: 'Cancel',
    });
    if (choice) mutate(conflicts);
  };
}

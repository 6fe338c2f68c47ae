import { useMutation, useQuery } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { listTextConflicts } from '../../database/sync/conflictRepository';
import type { EventId } from '../../domain/records';
import type { ConflictChoice, TextConflict } from '../../domain/sync/textConflicts';
import { resolveTextConflict, type ResolveConflictResult } from '../../services/sync/resolveTextConflict';
import type { Mutation } from '../queryClient';
import { recordKeys, useCatalogCache } from '../records/catalog';
import { useServiceContext } from '../useServiceContext';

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

import { useMutation } from '@tanstack/react-query';
import { isVenue } from '../../domain/events/grouping';
import type { Artist, Venue } from '../../domain/records';
import {
  deleteArtist,
  mergeArtists,
  renameArtist,
  type RenameArtistResult,
} from '../../services/records/artistEditing';
import { deleteVenue, mergeVenues, updateVenue, type VenueEdit } from '../../services/records/venueEditing';
import type { Mutation } from '../queryClient';
import { useFormatter } from '../useDependencies';
import { useServiceContext } from '../useServiceContext';
import { recordKeys, useCatalogCache } from './catalog';

const SAVE_ERROR_MESSAGE = 'Couldn’t save your changes. They are still here, so try again.';

export function useRenameArtist(): Mutation<Artist, RenameArtistResult> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (artist) => renameArtist(context, artist),
    onSuccess: reloadCatalog,
    meta: { errorMessage: SAVE_ERROR_MESSAGE },
  });
}

export function useUpdateVenue(): Mutation<VenueEdit> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (edit) => updateVenue(context, edit),
    onSuccess: reloadCatalog,
    meta: { errorMessage: SAVE_ERROR_MESSAGE },
  });
}

export function useMergeRecord(): Mutation<{ source: Artist | Venue; targetId: string }> {
  const context = useServiceContext();
  const { reloadCatalog } = useCatalogCache();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: ({ source, targetId }) =>
      isVenue(source)
        ? mergeVenues(context, { source, targetId })
        : mergeArtists(context, { sourceId: source.id, targetId }),
    onSuccess: reloadCatalog,
    meta: { errorMessage: 'Couldn’t merge them. Nothing has changed, so try again.' },
  });
}

/** The returned function refuses a record that events reference, and otherwise asks for confirmation. */
export function useDeleteRecord(
  onDeleted: () => void,
): (record: Artist | Venue, eventCount: number) => Promise<void> {
  const context = useServiceContext();
  const { formatCount } = useFormatter();
  const { reloadCatalog } = useCatalogCache();

  async function showRefusal(record: Artist | Venue, eventCount: number): Promise<void> {
    const noun = isVenue(record) ? 'venue' : 'artist';
    await context.dialogs.showDialog({
      title: `This ${noun} still has ${formatCount(eventCount, 'concert')}`,
      message: `Change or delete ${eventCount === 1 ? 'it' : 'them'} first, or merge ${record.name} into another ${noun}.`,
      buttons: [],
      dismissLabel: 'OK',
    });
  }

  const { mutate } = useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (record: Artist | Venue) =>
      isVenue(record) ? deleteVenue(context, record.id) : deleteArtist(context, record.id),
    onSuccess(result, record) {
      if (result.status === 'referenced') return showRefusal(record, result.eventCount);
      context.haptics.playEffect('warning');
      onDeleted();
      return reloadCatalog();
    },
    meta: { errorMessage: 'Couldn’t delete it. Try again.' },
  });

  return async (record, eventCount) => {
    if (eventCount > 0) return showRefusal(record, eventCount);
    const choice = await context.dialogs.showDialog({
      title: `Delete ${record.name}?`,
      message: 'No concert is affected. This can’t be undone.',
      buttons: [{ value: 'delete', label: 'Delete', isDestructive: true }],
      dismissLabel: 'Cancel',
    });
    if (choice === 'delete') mutate(record);
  };
}

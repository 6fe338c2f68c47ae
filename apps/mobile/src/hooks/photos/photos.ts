import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import type { EventPhoto, PhotoAccess } from '../../domain/photos/photos';
import type { EventId } from '../../domain/records';
import { listCoverPhotoUris, listEventPhotos } from '../../services/photos/listPhotos';
import { addManualPhotos, removePhotos } from '../../services/photos/photoEditing';
import { reloadQueries, type Mutation } from '../queryClient';
import { recordKeys } from '../records/catalog';
import { useFormatter } from '../useDependencies';
import { useServiceContext } from '../useServiceContext';

export const photoKeys = {
  all: ['photos'],
  access: ['photos', 'access'],
  covers: ['photos', 'covers'],
  getEventKey: (eventId: EventId) => ['photos', 'event', eventId],
} as const;

export function usePhotoAccess(): PhotoAccess | undefined {
  const { photoLibrary } = useServiceContext();
  return useQuery({ queryKey: photoKeys.access, queryFn: () => photoLibrary.permission.getStatus() }).data;
}

/** Asks for library access or, if that is limited, for more photos. */
export function useExtendPhotoAccess(): Mutation {
  const { photoLibrary } = useServiceContext();
  const queryClient = useQueryClient();
  const access = usePhotoAccess();
  return useMutation({
    async mutationFn() {
      await (access === 'limited'
        ? photoLibrary.selectMoreAssets()
        : photoLibrary.permission.requestAccess());
    },
    onSuccess: () => reloadQueries(queryClient, photoKeys.all),
    meta: { errorMessage: 'Couldn’t open your photo library. Try again.' },
  });
}

export function useEventPhotos(eventId: EventId): UseQueryResult<EventPhoto[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: photoKeys.getEventKey(eventId),
    queryFn: () => listEventPhotos(context, eventId),
  });
}

export function useCoverPhotoUris(): ReadonlyMap<EventId, string> | undefined {
  const context = useServiceContext();
  return useQuery({ queryKey: photoKeys.covers, queryFn: () => listCoverPhotoUris(context) }).data;
}

export function useAddPhotos(eventId: EventId): Mutation<void, { failedCount: number }> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { formatCount } = useFormatter();
  return useMutation({
    mutationKey: recordKeys.all,
    mutationFn: async () => addManualPhotos(context, eventId, await context.photoPicker.pickImages()),
    onSuccess({ failedCount }) {
      if (failedCount > 0) {
        toast.error(
          `${formatCount(failedCount, 'photo')} couldn’t be added. A photo that is only in the cloud needs a connection.`,
        );
      }
      return reloadQueries(queryClient, photoKeys.all);
    },
    meta: { errorMessage: 'Couldn’t open the photo picker. Try again.' },
  });
}

/** The returned function asks for confirmation, and calls `onRemoved` after the removal. */
export function useRemovePhotos(
  eventId: EventId,
  onRemoved: () => void,
): (photos: EventPhoto[]) => Promise<void> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: recordKeys.all,
    mutationFn: (photos: EventPhoto[]) => removePhotos(context, eventId, photos),
    onSuccess() {
      context.haptics.playEffect('warning');
      onRemoved();
    },
    onSettled: () => reloadQueries(queryClient, photoKeys.all),
    meta: { errorMessage: 'Couldn’t remove that. Try again.' },
  });

  return async (photos) => {
    const choice = await context.dialogs.showDialog({
      title: `Remove ${photos.length === 1 ? 'this photo' : `${photos.length} photos`} from the concert?`,
      message: 'Nothing is deleted from your photo library.',
      buttons: [{ value: 'remove', label: 'Remove', isDestructive: true }],
      dismissLabel: 'Cancel',
    });
    if (choice === 'remove') mutate(photos);
  };
}

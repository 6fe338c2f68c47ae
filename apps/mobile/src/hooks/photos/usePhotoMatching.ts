import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useReducer } from 'react';
import { canReadLibrary } from '../../domain/photos/photos';
import { createPhotoMatcher } from '../../services/photos/photoMatcher';
import { useForegroundEffect } from '../device/useForegroundEffect';
import { usePreferences } from '../preferences';
import { reloadQueries } from '../queryClient';
import { useCatalog } from '../records/catalog';
import { useServiceContext } from '../useServiceContext';
import { photoKeys, usePhotoAccess } from './photos';

const LIBRARY_CHANGE_DELAY_MS = 1000;
const RELOAD_DELAY_MS = 100;

/** Returns a function that runs `callback` once, `delayMs` after the first call of a burst. */
function coalesceCalls(callback: () => void, delayMs: number): () => void {
  let isScheduled = false;
  return () => {
    if (isScheduled) return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      callback();
    }, delayMs);
  };
}

/** Keeps automatic photos up to date. Mount it once per database. */
export function usePhotoMatching(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const events = useCatalog().data?.events;
  const { autoPhotos, photoRadiusKm } = usePreferences();
  const hasAccess = canReadLibrary(usePhotoAccess());
  const [libraryVersion, markLibraryChanged] = useReducer((version: number) => version + 1, 0);

  const matcher = useMemo(() => {
    const reloadPhotos = coalesceCalls(() => void reloadQueries(queryClient, photoKeys.all), RELOAD_DELAY_MS);
    return createPhotoMatcher(context, reloadPhotos);
  }, [context, queryClient]);

  useForegroundEffect(() => {
    void reloadQueries(queryClient, photoKeys.all);
    markLibraryChanged();
  });

  useEffect(() => {
    // On iOS, subscribing without access would show the permission prompt.
    if (hasAccess)
      return context.photoLibrary.subscribeToChanges(
        coalesceCalls(markLibraryChanged, LIBRARY_CHANGE_DELAY_MS),
      );
  }, [context, hasAccess]);

  useEffect(() => {
    matcher.restartScan({ autoPhotos, photoRadiusKm });
  }, [matcher, autoPhotos, photoRadiusKm, libraryVersion]);

  useEffect(() => {
    if (events && hasAccess) void matcher.matchEvents(events);
    return () => matcher.stopMatching();
  }, [matcher, autoPhotos, photoRadiusKm, libraryVersion, events, hasAccess]);
}

import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { GeocodeResult } from '../ports/places/geocoder';
import { searchPlaces, type PlaceMatches } from '../services/searchPlaces';
import type { Mutation } from './queryClient';
import { useCatalog } from './records/catalog';
import { useDependencies } from './useDependencies';

/** Searches the bundled gazetteer, preferring the countries of the user's venues. */
export function usePlaceSearch(query: string): UseQueryResult<PlaceMatches> {
  const { placeSearch } = useDependencies();
  const venues = useCatalog().data?.venues;
  const countryCodes = useMemo(
    () => [...new Set(venues?.flatMap((venue) => venue.countryCode ?? []))],
    [venues],
  );

  return useQuery({
    queryKey: ['places', query, countryCodes],
    queryFn: () => searchPlaces(placeSearch, query, countryCodes),
    placeholderData: keepPreviousData,
  });
}

/** A mutation, because the query leaves the device and must run only on request. Null means cancelled. */
export function useAddressSearch(): Mutation<string, GeocodeResult | null> {
  const { geocoder, dialogs } = useDependencies();
  return useMutation({
    async mutationFn(query) {
      if (await geocoder.isPermissionPromptNeeded()) {
        const choice = await dialogs.showDialog({
          title: 'Map search needs location access',
          message:
            'Your phone requires it to look up addresses. The app doesn’t read your position for this.',
          buttons: [{ value: 'continue', label: 'Continue' }],
          dismissLabel: 'Not now',
        });
        if (choice === null) return null;
      }
      return geocoder.searchAddresses(query);
    },
  });
}

import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import type { Preferences } from '../domain/preferences';
import { loadPreferences, updatePreferences } from '../services/preferences';
import type { Mutation } from './queryClient';
import { useDependencies } from './useDependencies';

export const preferencesKey = ['preferences'] as const;

/** Never suspends, because startup puts the preferences into the cache. */
export function usePreferences(): Preferences {
  const dependencies = useDependencies();
  return useSuspenseQuery({ queryKey: preferencesKey, queryFn: () => loadPreferences(dependencies) }).data;
}

export function useUpdatePreferences(): Mutation<Partial<Preferences>, Preferences> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    // The scope serializes the read-modify-write cycles.
    scope: { id: 'preferences' },
    mutationFn: (changes) => updatePreferences(dependencies, changes),
    onSuccess: (preferences) => queryClient.setQueryData(preferencesKey, preferences),
    meta: { errorMessage: 'Couldn’t save this setting. Try again.' },
  });
}

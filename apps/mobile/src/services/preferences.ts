import { preferencesSchema, type Preferences } from '../domain/preferences';
import type { ServiceContext } from './serviceContext';

type PreferenceContext = Pick<ServiceContext, 'preferenceStorage'>;

const PREFERENCES_KEY = 'preferences';

export async function loadPreferences({ preferenceStorage }: PreferenceContext): Promise<Preferences> {
  const storedJson = await preferenceStorage.getItem(PREFERENCES_KEY);
  return preferencesSchema.parse(JSON.parse(storedJson ?? '{}'));
}

export async function updatePreferences(
  context: PreferenceContext,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  const preferences = preferencesSchema.parse({ ...(await loadPreferences(context)), ...changes });
  await context.preferenceStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  return preferences;
}

import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import type { EventSummary, VenueFields } from '../../domain/records';
import { addToCalendar, type AddToCalendarResult } from '../../services/addToCalendar';
import { useServiceContext } from '../useServiceContext';

export function useAddToCalendar(): (event: EventSummary) => void {
  const context = useServiceContext();

  async function offerSettings(): Promise<void> {
    const choice = await context.dialogs.showDialog({
      title: 'Calendar access is off',
      message:
        'Allow full calendar access in Settings, so that the app can add concerts and update them later.',
      buttons: [{ value: 'open', label: 'Open Settings' }],
      dismissLabel: 'Not now',
    });
    if (choice === 'open') await context.externalLinks.openAppSettings();
  }

  const resultHandlers: Record<AddToCalendarResult, () => unknown> = {
    created: () => toast.success('Added to your calendar'),
    updated: () => toast.success('Calendar entry updated'),
    partialDate: () => toast.error('Give this concert its exact day first.'),
    noWritableCalendar: () =>
      toast.error('No calendar on this phone accepts new entries. Add one in your calendar app.'),
    denied: offerSettings,
  };

  return useMutation({
    // The scope runs two quick taps in sequence, so the second finds the entry of the first.
    scope: { id: 'calendar' },
    mutationFn: (event: EventSummary) => addToCalendar(context, event),
    onSuccess: (result) => resultHandlers[result](),
    meta: { errorMessage: 'Couldn’t add this concert to your calendar. Try again.' },
  }).mutate;
}

export function useOpenRoute(): (venue: VenueFields) => void {
  const { externalLinks } = useServiceContext();
  return useMutation({
    mutationFn: (venue: VenueFields) => externalLinks.openRoute(venue),
    meta: { errorMessage: 'Couldn’t open a maps app.' },
  }).mutate;
}

import { yupResolver } from '@hookform/resolvers/yup';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { getNextKeyProps, TextField } from '../../components/forms/TextField';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { RowCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/ScrollScreen';
import {
  createVenueFormValues,
  parseVenueForm,
  venueFormSchema,
  type VenueFormValues,
} from '../../domain/forms/venueForm';
import type { Venue } from '../../domain/records';
import { areDuplicateVenues, findVenueToMerge } from '../../domain/venues/venueIdentity';
import { useMergeRecord, useUpdateVenue } from '../../hooks/records/artistsAndVenues';
import { useCatalog } from '../../hooks/records/catalog';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useEditorGuard } from '../../hooks/useEditorGuard';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { CityField } from './CityField';
import { CountryField } from './CountryField';
import { PositionFields } from './PositionFields';

const MERGE_BUTTON = { value: 'merge', label: 'Merge' };
const KEEP_BOTH_BUTTON = { value: 'keepBoth', label: 'Keep both' };

export function VenueEditorScreen({ navigation, route }: ScreenProps<'VenueEditor'>): ReactNode {
  const original = route.params.venue;
  const { dialogs } = useDependencies();
  const storedVenues = useCatalog().data?.venues ?? [];
  const updateVenue = useUpdateVenue();
  const mergeRecord = useMergeRecord();
  const { returnToMergeTarget } = useRecordNavigation();
  const form = useForm<VenueFormValues>({
    defaultValues: createVenueFormValues(original),
    resolver: yupResolver(venueFormSchema),
  });
  const { submitOnce, markSaved } = useEditorGuard(form.formState.isDirty);

  async function storeVenue(venue: Venue): Promise<void> {
    // The form rounds coordinates, which must not count as an edit.
    const openedVenue = parseVenueForm(createVenueFormValues(original), original);
    await updateVenue.mutateAsync({ venue, openedVenue });
    markSaved();
    navigation.goBack();
  }

  async function offerMerge(venue: Venue, target: Venue): Promise<void> {
    const choice = await dialogs.showDialog({
      title: `You already have ${target.name}`,
      message: 'Merge the two, so that all their concerts are at one venue?',
      // Sync merges exact duplicates, so those cannot both be kept.
      buttons: areDuplicateVenues(venue, target) ? [MERGE_BUTTON] : [KEEP_BOTH_BUTTON, MERGE_BUTTON],
      dismissLabel: 'Cancel',
    });
    if (choice === KEEP_BOTH_BUTTON.value) await storeVenue(venue);
    if (choice !== MERGE_BUTTON.value) return;
    await mergeRecord.mutateAsync({ source: venue, targetId: target.id });
    markSaved();
    returnToMergeTarget(target);
  }

  async function saveForm(values: VenueFormValues): Promise<void> {
    const draft = parseVenueForm(values, original);
    if (draft.id === undefined) {
      markSaved();
      navigation.popTo('EventEditor', { selectedVenue: draft }, { merge: true });
      return;
    }
    const venue = { ...draft, id: draft.id };
    const target = findVenueToMerge(storedVenues, venue, original);
    await (target ? offerMerge(venue, target) : storeVenue(venue));
  }

  return (
    <FormProvider {...form}>
      <SheetHeader
        title={original.id ? 'Edit venue' : 'New venue'}
        action={{
          label: original.id ? 'Save' : 'Done',
          onPress: () => submitOnce(form.handleSubmit(saveForm)),
        }}
      />
      <FormScreen>
        <RowCard>
          <TextField
            control={form.control}
            name="name"
            label="Venue name"
            icon={Ticket}
            autoFocus={original.name === ''}
            autoCapitalize="words"
            {...getNextKeyProps(() => form.setFocus('city'))}
          />
          <CityField />
          <CountryField />
        </RowCard>
        <PositionFields />
      </FormScreen>
    </FormProvider>
  );
}

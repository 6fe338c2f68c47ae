import { yupResolver } from '@hookform/resolvers/yup';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { toast } from 'sonner-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ROLE_OPTIONS } from '../../components/events/roleOptions';
import { FieldError } from '../../components/forms/FieldError';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { FormScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { Banner } from '../../components/states/Banner';
import { QueryContent } from '../../components/states/QueryContent';
import { getUsualRole } from '../../domain/events/eventRelations';
import { createEventFormValues, parseEventForm, type EventFormValues } from '../../domain/forms/eventForm';
import { createEventFormSchema } from '../../domain/forms/eventFormSchema';
import type { Catalog } from '../../domain/records';
import { formatLocation } from '../../domain/venues/countries';
import { useToday } from '../../hooks/device/useToday';
import { useCatalog } from '../../hooks/records/catalog';
import { useSaveEvent } from '../../hooks/records/events';
import { useEditorGuard } from '../../hooks/useEditorGuard';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { ArtistsField } from './ArtistsField';
import { DateFields } from './DateFields';
import { OptionalFields } from './OptionalFields';

export function EventEditorScreen(props: ScreenProps<'EventEditor'>): ReactNode {
  const catalogQuery = useCatalog();
  return (
    <QueryContent query={catalogQuery} subject="your artists and venues">
      {(catalog) => <EventForm {...props} catalog={catalog} />}
    </QueryContent>
  );
}

/** An invalid text field takes the focus and scrolls into view. These rows cannot, and may be off screen. */
function reportUnfocusableError({ artistInput, day, venue, endDate }: FieldErrors<EventFormValues>): void {
  const rowName = (day && 'date') ?? (venue && 'venue') ?? (endDate && 'last day');
  if (rowName && !artistInput) toast.error(`Check the ${rowName} before saving.`);
}

function EventForm({
  navigation,
  route,
  catalog,
}: ScreenProps<'EventEditor'> & { catalog: Catalog }): ReactNode {
  const { draft, notice, isDetailSkipped, selectedVenue } = route.params ?? {};
  const openedEvent = draft?.openedEvent;
  const today = useToday();
  const saveEvent = useSaveEvent();
  const [defaultValues] = useState(() =>
    createEventFormValues({ role: getUsualRole(catalog.events), ...draft }, today),
  );
  const form = useForm<EventFormValues>({
    defaultValues,
    resolver: yupResolver(createEventFormSchema(today, openedEvent)),
  });
  const { control, setValue, handleSubmit, formState } = form;
  const [role, venue] = useWatch({ control, name: ['role', 'venue'] });
  const { submitOnce, markSaved } = useEditorGuard(formState.isDirty);
  const { errors } = formState;

  useEffect(() => {
    if (selectedVenue) setValue('venue', selectedVenue, { shouldDirty: true, shouldValidate: true });
  }, [selectedVenue, setValue]);

  async function saveForm(values: EventFormValues): Promise<void> {
    const { event } = await saveEvent.mutateAsync({ ...parseEventForm(values), openedEvent });
    markSaved();
    Keyboard.dismiss();
    navigation.goBack();
    if (!isDetailSkipped) navigation.navigate('EventDetail', { eventId: event.id });
  }

  return (
    <FormProvider {...form}>
      <SheetHeader
        title={openedEvent ? 'Edit concert' : 'New concert'}
        action={{ label: 'Save', onPress: () => submitOnce(handleSubmit(saveForm, reportUnfocusableError)) }}
      />
      <FormScreen>
        {notice && <Banner icon={CircleAlert} iconColor="warning" {...notice} />}
        <SegmentedControl
          label="Your role"
          options={ROLE_OPTIONS}
          value={role}
          onChange={(value) => setValue('role', value, { shouldDirty: true })}
        />
        <ArtistsField catalog={catalog} />
        <Section title="When and where">
          <RowCard>
            <DateFields />
            <View>
              <ListRow
                icon={MapPin}
                title={venue?.name ?? 'Choose a venue'}
                titleColor={venue ? 'text' : 'textSecondary'}
                subtitle={venue ? formatLocation(venue.city, venue.countryCode) : undefined}
                onPress={() => navigation.navigate('VenueSearch')}
              />
              <FieldError message={errors.venue?.message} />
            </View>
          </RowCard>
        </Section>
        <OptionalFields catalog={catalog} />
      </FormScreen>
    </FormProvider>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '../../components/forms/TextField';
import { SheetHeader } from '../../components/headers/SheetHeader';
import { RowCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { artistFormSchema, type ArtistFormValues } from '../../domain/forms/artistForm';
import type { Artist } from '../../domain/records';
import { useMergeRecord, useRenameArtist } from '../../hooks/records/artistsAndVenues';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useEditorGuard } from '../../hooks/useEditorGuard';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function ArtistEditorScreen({ navigation, route }: ScreenProps<'ArtistEditor'>): ReactNode {
  const { artist } = route.params;
  const { dialogs } = useDependencies();
  const renameArtist = useRenameArtist();
  const mergeRecord = useMergeRecord();
  const { returnToMergeTarget } = useRecordNavigation();
  const { control, handleSubmit, formState } = useForm<ArtistFormValues>({
    defaultValues: { name: artist.name },
    resolver: yupResolver(artistFormSchema),
  });
  const { submitOnce, markSaved } = useEditorGuard(formState.isDirty);

  async function offerMerge(target: Artist): Promise<void> {
    const choice = await dialogs.showDialog({
      title: `You already have ${target.name}`,
      message: 'Merge the two, so that all their concerts belong to one artist?',
      buttons: [{ value: 'merge', label: 'Merge' }],
      dismissLabel: 'Cancel',
    });
    if (choice === null) return;
    await mergeRecord.mutateAsync({ source: artist, targetId: target.id });
    markSaved();
    returnToMergeTarget(target);
  }

  async function saveForm({ name }: ArtistFormValues): Promise<void> {
    // Writing an unchanged name would revert a rename that sync delivered while the editor was open.
    if (name !== artist.name) {
      const result = await renameArtist.mutateAsync({ id: artist.id, name });
      if (result.status === 'duplicate') return offerMerge(result.existingArtist);
    }
    markSaved();
    navigation.goBack();
  }

  function submitForm(): void {
    submitOnce(handleSubmit(saveForm));
  }

  return (
    <FormScreen>
      <SheetHeader title="Edit artist" action={{ label: 'Save', onPress: submitForm }} />
      <Section title="Artist" footer="The new name appears on all their concerts.">
        <RowCard>
          <TextField
            control={control}
            name="name"
            label="Name"
            icon={MicVocal}
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </RowCard>
      </Section>
    </FormScreen>
  );
}

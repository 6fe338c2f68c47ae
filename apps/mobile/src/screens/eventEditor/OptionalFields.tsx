import Ban from 'lucide-react-native/icons/ban';
import Bus from 'lucide-react-native/icons/bus';
import ListMusic from 'lucide-react-native/icons/list-music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tent from 'lucide-react-native/icons/tent';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SuggestionRow } from '../../components/forms/SuggestionRow';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { getNextKeyProps, TextField } from '../../components/forms/TextField';
import { RowCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { suggestTourNames } from '../../domain/events/suggestions';
import type { EventFormValues } from '../../domain/forms/eventForm';
import type { Catalog } from '../../domain/records';
import { EndDateField } from './EndDateField';
import { RatingField } from './RatingField';

export function OptionalFields({ catalog }: { catalog: Catalog }): ReactNode {
  const { control, setValue, setFocus } = useFormContext<EventFormValues>();
  const [tourName, cancelled, datePrecision, role] = useWatch({
    control,
    name: ['tourName', 'cancelled', 'datePrecision', 'role'],
  });

  return (
    <>
      <Section title="Optional">
        <RowCard>
          <TextField
            control={control}
            name="tourName"
            label="Tour"
            icon={Bus}
            autoCapitalize="words"
            {...getNextKeyProps(() => setFocus('note'))}
          />
          {suggestTourNames(catalog, tourName).map((name) => (
            <SuggestionRow
              key={name}
              title={name}
              query={tourName}
              onPress={() => setValue('tourName', name, { shouldDirty: true })}
            />
          ))}
          <TextField control={control} name="note" label="Note" icon={NotebookPen} multiline />
        </RowCard>
      </Section>
      <RowCard>
        <RatingField />
        <TextField
          control={control}
          name="companions"
          label={role === 'played' ? 'Who was with you' : 'Who you went with'}
          icon={Users}
          autoCapitalize="words"
          {...getNextKeyProps(() => setFocus('setlist'))}
        />
        <TextField
          control={control}
          name="setlist"
          label="Setlist"
          placeholder="Setlist, one song a line"
          icon={ListMusic}
          multiline
        />
      </RowCard>
      <RowCard>
        <TextField
          control={control}
          name="title"
          label="Festival or title"
          icon={Tent}
          autoCapitalize="words"
          returnKeyType="done"
        />
        {datePrecision === 'day' && <EndDateField />}
        <SwitchRow
          icon={Ban}
          title="Cancelled"
          value={cancelled}
          onChange={(value) => setValue('cancelled', value, { shouldDirty: true })}
        />
      </RowCard>
    </>
  );
}

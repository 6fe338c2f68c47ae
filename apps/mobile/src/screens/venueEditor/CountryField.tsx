import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SuggestionRow } from '../../components/forms/SuggestionRow';
import { TextField } from '../../components/forms/TextField';
import { MAX_SUGGESTION_COUNT } from '../../domain/events/suggestions';
import type { VenueFormValues } from '../../domain/forms/venueForm';
import { suggestCountries } from '../../domain/venues/countries';

export function CountryField(): ReactNode {
  const { control, setValue } = useFormContext<VenueFormValues>();
  const query = useWatch({ control, name: 'country' });
  return (
    <>
      <TextField
        control={control}
        name="country"
        label="Country"
        icon={Flag}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestCountries(query)
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(({ code, name }) => (
          <SuggestionRow
            key={code}
            title={name}
            query={query}
            onPress={() => setValue('country', name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
    </>
  );
}

import Building from 'lucide-react-native/icons/building';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { SuggestionRow } from '../../components/forms/SuggestionRow';
import { getNextKeyProps, TextField } from '../../components/forms/TextField';
import { MAX_SUGGESTION_COUNT } from '../../domain/events/suggestions';
import { getFormPrecision, type VenueFormValues } from '../../domain/forms/venueForm';
import { formatLocation, getCountryName } from '../../domain/venues/countries';
import type { Place } from '../../domain/venues/places';
import { usePlaceSearch } from '../../hooks/places';
import { useSetPosition } from './useSetPosition';

/** Choosing a suggestion fills in the country and, unless the position is exact, the city's position. */
export function CityField(): ReactNode {
  const { control, getValues, setValue, setFocus } = useFormContext<VenueFormValues>();
  const setPosition = useSetPosition();
  // An imported venue can have a city but no position, because the city has namesakes. They are offered at once.
  const [query, setQuery] = useState(() =>
    getFormPrecision(getValues()) === 'unknown' ? getValues('city') : '',
  );
  const cities = usePlaceSearch(query).data?.cities ?? [];

  function changeCity(text: string): void {
    setQuery(text);
    if (getFormPrecision(getValues()) === 'city') setPosition(null, 'unknown');
  }

  function selectCity(city: Place): void {
    setQuery('');
    setValue('city', city.name, { shouldDirty: true });
    setValue('country', getCountryName(city.countryCode), { shouldValidate: true });
    if (getFormPrecision(getValues()) !== 'exact') setPosition(city, 'city');
  }

  return (
    <>
      <TextField
        control={control}
        name="city"
        label="City"
        icon={Building}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={changeCity}
        {...getNextKeyProps(() => setFocus('country'))}
      />
      {query !== '' &&
        cities
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((city) => (
            <SuggestionRow
              key={city.id}
              title={city.name}
              subtitle={formatLocation(city.region, city.countryCode)}
              query={query}
              onPress={() => selectCity(city)}
            />
          ))}
    </>
  );
}

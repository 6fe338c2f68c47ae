import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { getNextKeyProps, TextField } from '../../components/forms/TextField';
import { RowCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { getFormPosition, getFormPrecision, type VenueFormValues } from '../../domain/forms/venueForm';
import { useDependencies } from '../../hooks/useDependencies';
import { PositionMapRow } from './PositionMapRow';

const PRECISION_NOTES = {
  exact: 'This is the venue’s exact position.',
  city: 'This position is approximate. That’s enough for the map and for photos.',
  unknown: 'Optional. Choose a suggested city above to fill in an approximate position.',
};

/** The decimal pad of iOS has no minus sign, and Android's numeric keyboards can drop a comma. */
const DEGREES_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function PositionFields(): ReactNode {
  const { control, setValue, setFocus } = useFormContext<VenueFormValues>();
  const [lat, lng, isApproximate] = useWatch({ control, name: ['lat', 'lng', 'isApproximate'] });
  const { maps } = useDependencies();
  const precision = getFormPrecision({ lat, lng, isApproximate });
  const fieldProps = {
    control,
    keyboardType: DEGREES_KEYBOARD,
    autoCorrect: false,
    onChangeText: () => setValue('isApproximate', false),
  } as const;

  return (
    <Section title="Position" footer={PRECISION_NOTES[precision]}>
      <RowCard>
        {maps && <PositionMapRow position={getFormPosition({ lat, lng })} precision={precision} />}
        <TextField
          {...fieldProps}
          name="lat"
          label="Latitude"
          icon={MoveVertical}
          {...getNextKeyProps(() => setFocus('lng'))}
        />
        <TextField {...fieldProps} name="lng" label="Longitude" icon={MoveHorizontal} returnKeyType="done" />
      </RowCard>
    </Section>
  );
}

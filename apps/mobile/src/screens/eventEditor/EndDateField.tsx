import CalendarRange from 'lucide-react-native/icons/calendar-range';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { FieldError } from '../../components/forms/FieldError';
import { ListRow } from '../../components/layout/ListRow';
import { addDays } from '../../domain/dates';
import type { EventFormValues } from '../../domain/forms/eventForm';
import { DayPicker } from './DayPicker';

export function EndDateField(): ReactNode {
  const { control, getValues } = useFormContext<EventFormValues>();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'endDate' });

  if (value === null) {
    return (
      <ListRow
        icon={CalendarRange}
        title="Add a last day"
        titleColor="textSecondary"
        trailing={null}
        onPress={() => onChange(addDays(getValues('day'), 1))}
      />
    );
  }
  return (
    <View>
      <ListRow
        icon={CalendarRange}
        title="Until"
        trailing={
          <>
            <DayPicker label="Last day" value={value} onChange={onChange} />
            <IconButton label="Remove the last day" icon={X} onPress={() => onChange(null)} />
          </>
        }
      />
      <FieldError message={error?.message} />
    </View>
  );
}

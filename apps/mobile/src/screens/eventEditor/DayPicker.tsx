import type { ReactNode } from 'react';
import { useTheme } from '../../components/theme';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';
import type { DateFieldProps } from '../../ports/system/dateField';

export function DayPicker(props: Pick<DateFieldProps, 'label' | 'value' | 'onChange'>): ReactNode {
  const { DateField } = useDependencies();
  const { formatDate } = useFormatter();
  const { colors } = useTheme();
  return <DateField {...props} formattedValue={formatDate(props.value, 'medium')} colors={colors} />;
}

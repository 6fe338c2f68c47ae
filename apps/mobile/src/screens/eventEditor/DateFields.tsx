import Calendar from 'lucide-react-native/icons/calendar';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Touchable } from '../../components/controls/Touchable';
import { useActionMenu } from '../../components/controls/useActionMenu';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { FieldError } from '../../components/forms/FieldError';
import { rowStyle } from '../../components/layout/ListRow';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../components/theme';
import { getDateParts, MONTHS } from '../../domain/dates';
import type { EventFormValues } from '../../domain/forms/eventForm';
import type { IsoDate } from '../../domain/records';
import { useFormatter } from '../../hooks/useDependencies';
import { DayPicker } from './DayPicker';

const PRECISION_LABELS = { day: 'Date', month: 'Month', year: 'Year' };
const PRECISION_OPTIONS = [
  { value: 'day', label: 'The exact day' },
  { value: 'month', label: 'Only the month' },
  { value: 'year', label: 'Only the year' },
] as const;

type DateFieldName = 'datePrecision' | 'day' | 'month' | 'year';

export function DateFields(): ReactNode {
  const { colors } = useTheme();
  const { formatMonth } = useFormatter();
  const showMenu = useActionMenu();
  const { control, setValue, trigger } = useFormContext<EventFormValues>();
  const [precision, day, month, year] = useWatch({
    control,
    name: ['datePrecision', 'day', 'month', 'year'],
  });
  const { errors, isSubmitted } = useFormState({ control });

  function changeField(name: DateFieldName, value: EventFormValues[DateFieldName]): void {
    setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void trigger(['day', 'endDate']);
  }

  function changeDay(nextDay: IsoDate): void {
    const parts = getDateParts(nextDay);
    setValue('month', parts.month);
    setValue('year', String(parts.year));
    changeField('day', nextDay);
  }

  function choosePrecision(): void {
    const actions = PRECISION_OPTIONS.map(({ value, label }) => ({
      label,
      onSelect: () => changeField('datePrecision', value),
    }));
    showMenu(actions, 'How much of the date do you know?');
  }

  return (
    <View>
      <View style={[rowStyle, styles.row]}>
        <Icon icon={Calendar} />
        <Touchable
          label={`${PRECISION_LABELS[precision]}: choose day, month or year`}
          onPress={choosePrecision}
          style={[layoutStyles.row, styles.precision]}
        >
          <AppText>{PRECISION_LABELS[precision]}</AppText>
          <Icon icon={ChevronsUpDown} color="textSecondary" size={16} />
        </Touchable>
        {precision === 'day' ? (
          <DayPicker label="Date" value={day} onChange={changeDay} />
        ) : (
          <AppTextInput
            label="Year"
            value={year}
            onChangeText={(text) => changeField('year', text)}
            inputMode="numeric"
            maxLength={4}
            selectTextOnFocus
            style={[styles.year, { backgroundColor: colors.surfaceRaised }]}
          />
        )}
      </View>
      {precision !== 'day' && (
        <View style={styles.partialDate}>
          {precision === 'month' && (
            <ChipGroup
              isGrid
              label="Month"
              options={MONTHS.map((value) => ({ value, label: formatMonth(value, 'shortMonth') }))}
              value={month}
              onChange={(value) => changeField('month', value)}
            />
          )}
          <AppText variant="detail" color="textSecondary">
            For a concert that has already happened. Without its day, it gets no automatic photos.
          </AppText>
        </View>
      )}
      <FieldError message={errors.day?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: 6 },
  precision: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, gap: spacing.xs },
  year: { width: 104, textAlign: 'center', borderRadius: radii.pill },
  partialDate: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

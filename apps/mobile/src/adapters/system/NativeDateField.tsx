import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { getLocalDate, getLocalNoon } from '../../domain/dates';
import type { DateFieldProps } from '../../ports/system/dateField';

/** iOS has an inline control. Android has only a dialog, so a button opens it. */
export function NativeDateField({
  label,
  value,
  formattedValue,
  colors,
  onChange,
}: DateFieldProps): ReactNode {
  const pickerProps = {
    mode: 'date',
    value: getLocalNoon(value),
    onValueChange: (_: unknown, instant: Date) => onChange(getLocalDate(instant)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formattedValue}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.surfaceRaised, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <Text style={[styles.text, { color: colors.text }]}>{formattedValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 16, borderRadius: 22 },
  text: { fontSize: 16, fontWeight: '500' },
});

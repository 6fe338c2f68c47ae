import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { layoutStyles, spacing } from '../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps<Values extends FieldValues> extends Omit<AppTextInputProps, 'value' | 'ref'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  icon: LucideIcon;
  trailing?: ReactNode;
}

/** A form row. Its label is the placeholder while it is empty, and moves above the text otherwise. */
export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, icon, trailing, onChangeText, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const hasText = value !== '';

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon icon={icon} color={error ? 'danger' : 'accent'} />
        </View>
        <View style={layoutStyles.fill}>
          {hasText && (
            <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
              {props.label}
            </AppText>
          )}
          <AppTextInput
            {...inputProps}
            ref={ref}
            value={value}
            onBlur={onBlur}
            onChangeText={(text) => {
              onChange(text);
              onChangeText?.(text);
            }}
            style={[styles.input, hasText && styles.inputUnderLabel, props.multiline && styles.multiline]}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

/** The props of a field whose return key calls `focusNextField` and keeps the keyboard open. */
export function getNextKeyProps(focusNextField: () => void): Partial<AppTextInputProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

const ROW_HEIGHT = 56;
const LABEL_OVERLAP = 22;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  icon: { height: ROW_HEIGHT, justifyContent: 'center' },
  // The input extends under the label, so that the whole row is its touch target.
  label: { paddingTop: spacing.sm, marginBottom: -LABEL_OVERLAP - 2, fontWeight: '400' },
  input: { minHeight: ROW_HEIGHT, paddingVertical: 18 },
  inputUnderLabel: { paddingTop: LABEL_OVERLAP + spacing.xs, paddingBottom: 10 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

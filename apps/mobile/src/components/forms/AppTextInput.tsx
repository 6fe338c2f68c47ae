import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, textStyles, useTheme } from '../theme';

export interface AppTextInputProps extends TextInputProps {
  /** The accessibility label, and the default placeholder. */
  label: string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0, fontSize: textStyles.body.fontSize },
});

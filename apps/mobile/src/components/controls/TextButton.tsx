import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../text/AppText';
import { MIN_TOUCH_SIZE } from '../theme';
import { Touchable } from './Touchable';

export interface TextButtonProps extends Pick<AppTextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'> {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  isDisabled,
  ...textProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <AppText variant="detailStrong" color="accent" {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

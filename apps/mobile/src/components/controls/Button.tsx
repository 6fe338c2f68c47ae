import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Spinner } from '../states/Spinner';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { layoutStyles, radii, spacing, useTheme } from '../theme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'plain';
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', plain: 'accent' } as const;

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = { primary: colors.accent, secondary: colors.surface, plain: 'transparent' }[
    variant
  ];
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} align="center" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const BUTTON_HEIGHT = 52;

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});

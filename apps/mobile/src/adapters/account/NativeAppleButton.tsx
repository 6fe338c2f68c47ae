import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import type { AppleButtonProps } from '../../ports/system/appleButton';

export function NativeAppleButton({
  isDarkTheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDarkTheme ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={cornerRadius}
      // The button is invisible without a width and a height.
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}

import type { ReactNode } from 'react';
import { Touchable } from '../../../../apps/mobile/src/components/controls/Touchable';
import { AppText } from '../../../../apps/mobile/src/components/text/AppText';
import { layoutStyles, useTheme } from '../../../../apps/mobile/src/components/theme';
import type { AppleButtonProps } from '../../../../apps/mobile/src/ports/system/appleButton';

export function FakeAppleButton({ height, cornerRadius, onPress }: AppleButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label="Sign in with Apple"
      onPress={onPress}
      style={[layoutStyles.centered, { height, borderRadius: cornerRadius, backgroundColor: colors.text }]}
    >
      <AppText variant="bodyStrong" color="background">
        Sign in with Apple
      </AppText>
    </Touchable>
  );
}

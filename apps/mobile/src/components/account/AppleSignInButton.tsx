import type { ReactNode } from 'react';
import { useDependencies } from '../../hooks/useDependencies';
import { Button, BUTTON_HEIGHT } from '../controls/Button';
import { radii, useTheme } from '../theme';

export function AppleSignInButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactNode {
  const { AppleButton } = useDependencies();
  const { isDark } = useTheme();
  if (isBusy) return <Button label="Signing in" variant="secondary" isBusy onPress={onPress} />;
  return (
    <AppleButton isDarkTheme={isDark} height={BUTTON_HEIGHT} cornerRadius={radii.button} onPress={onPress} />
  );
}

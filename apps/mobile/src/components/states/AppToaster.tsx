import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useTheme } from '../theme';

/** Keeps toasts below the header, whose buttons they would block. */
const HEADER_CLEARANCE = 68;

export function AppToaster(): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      offset={insets.top + HEADER_CLEARANCE}
      visibleToasts={1}
      toastOptions={{
        style: { backgroundColor: colors.surfaceSelected },
        titleStyle: { color: colors.text },
      }}
    />
  );
}

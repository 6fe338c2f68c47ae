import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../theme';

export interface MenuAction {
  label: string;
  onSelect: () => void;
  isDestructive?: boolean;
}

/** The returned function shows the platform's action sheet, with a Cancel entry after `actions`. */
export function useActionMenu(): (actions: readonly MenuAction[], title?: string) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, isDark } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  return (actions, title) =>
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map((action) => action.label), 'Cancel'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? index : [])),
        userInterfaceStyle: isDark ? 'dark' : 'light',
        // The remaining options style the Android sheet.
        useModal: true,
        destructiveColor: colors.danger,
        textStyle: { color: colors.text },
        titleTextStyle: { color: colors.textSecondary },
        containerStyle: {
          backgroundColor: colors.surface,
          maxHeight: frame.height - insets.top - MIN_TOUCH_SIZE,
          paddingBottom: insets.bottom,
          borderTopLeftRadius: radii.card,
          borderTopRightRadius: radii.card,
        },
      },
      (index = actions.length) => actions[index]?.onSelect(),
    );
}

import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../../ports/system/dialogs';

export function createNativeDialogs(): Dialogs {
  return {
    showDialog: ({ title, message, buttons, dismissLabel }) =>
      new Promise((resolve) => {
        const dismissDialog = (): void => resolve(null);
        const alertButtons = buttons.map(({ value, label, isDestructive }): AlertButton => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(value),
        }));
        Alert.alert(
          title,
          message,
          [{ text: dismissLabel, style: 'cancel', onPress: dismissDialog }, ...alertButtons],
          {
            cancelable: true,
            onDismiss: dismissDialog,
          },
        );
      }),
  };
}

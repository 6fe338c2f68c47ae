import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../../apps/mobile/src/components/controls/TextButton';
import { RowCard } from '../../../../apps/mobile/src/components/layout/Card';
import { AppText } from '../../../../apps/mobile/src/components/text/AppText';
import { layoutStyles } from '../../../../apps/mobile/src/components/theme';
import type { FakeDialogs } from './fakeDialogs';

/** Draws what the system alert would show. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const [dialog] = useSyncExternalStore(dialogs.openDialogs.subscribe, dialogs.openDialogs.getValue);
  if (!dialog) return null;

  return (
    <View
      role="alertdialog"
      testID="dialog"
      aria-label={dialog.title}
      style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.backdrop]}
    >
      <RowCard style={styles.dialog}>
        <View style={styles.texts}>
          <AppText variant="headline" align="center">
            {dialog.title}
          </AppText>
          <AppText variant="detail" align="center">
            {dialog.message}
          </AppText>
        </View>
        {dialog.buttons.map(({ value, label, isDestructive }) => (
          <TextButton
            key={value}
            label={label}
            variant="bodyStrong"
            color={isDestructive ? 'danger' : 'accent'}
            onPress={() => dialog.closeDialog(value)}
          />
        ))}
        <TextButton
          label={dialog.dismissLabel}
          variant="body"
          color="text"
          onPress={() => dialog.closeDialog(null)}
        />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  dialog: { width: 280 },
  texts: { gap: 4, padding: 20 },
});

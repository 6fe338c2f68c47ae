import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { useBottomPadding } from './useBottomPadding';

/** Room under the focused field for three suggestions or its error message. */
const KEYBOARD_CLEARANCE = 190;

export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

/** Keeps the focused field above the keyboard. */
export function FormScreen({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

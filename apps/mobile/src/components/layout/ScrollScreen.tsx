import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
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

interface FormScreenProps {
  /** Each new value other than undefined scrolls to the top. */
  scrollToTopKey?: number;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard. */
export function FormScreen({ scrollToTopKey, children }: FormScreenProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  useEffect(() => {
    if (scrollToTopKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [scrollToTopKey]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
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

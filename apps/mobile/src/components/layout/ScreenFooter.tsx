import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useBottomPadding } from './useBottomPadding';

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomPadding() - spacing.sm;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

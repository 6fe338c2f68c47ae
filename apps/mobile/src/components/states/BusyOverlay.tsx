import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { fixedColors, layoutStyles, spacing } from '../theme';
import { Spinner } from './Spinner';

/** Covers its parent and blocks all input. */
export function BusyOverlay({ label }: { label: string }): ReactNode {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.backdrop]}>
      <Card style={styles.card}>
        <Spinner color="accent" />
        <AppText variant="bodyStrong" align="center">
          {label}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: spacing.xl, backgroundColor: fixedColors.mediaOverlay },
  card: { padding: spacing.xl },
});

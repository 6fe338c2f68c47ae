import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, radii, spacing, useTheme } from '../theme';

/** A read that finishes within this time shows no skeleton. */
const SKELETON_DELAY_MS = 150;
const ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

export function LoadingState({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  const fill = { backgroundColor: colors.surfaceRaised };

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      {isVisible &&
        ROW_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.row, { opacity }]}>
            <View style={[styles.date, fill]} />
            <View style={[layoutStyles.fill, layoutStyles.stack]}>
              <View style={[styles.line, fill, { width: '70%' }]} />
              <View style={[styles.line, fill, { width: '45%' }]} />
            </View>
            <View style={[styles.cover, fill]} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xl, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { width: 40, height: 44, borderRadius: spacing.sm },
  line: { height: 12, borderRadius: radii.pill },
  cover: { width: 56, height: 56, borderRadius: radii.image },
});

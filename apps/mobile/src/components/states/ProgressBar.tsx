import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { layoutStyles, radii, spacing, useTheme } from '../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <View style={layoutStyles.row}>
        <AppText variant="detailStrong" style={layoutStyles.fill}>
          {label}
        </AppText>
        <AppText variant="detail" color="textSecondary">{`${percentage}%`}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  bar: { height: 6, borderRadius: radii.pill },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { layoutStyles, spacing, useTheme } from '../../../components/theme';

const HEIGHT = 26;

interface ChartOverviewProps {
  values: readonly number[];
  firstLabel: string;
  lastLabel: string;
}

/** The whole range of a chart that scrolls, in miniature. */
export function ChartOverview({ values, firstLabel, lastLabel }: ChartOverviewProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(...values);

  return (
    <View aria-hidden style={styles.overview}>
      <View style={[styles.bars, { borderBottomColor: colors.separator }]}>
        {values.map((value, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.ceil((HEIGHT * value) / maxValue),
                backgroundColor: value === maxValue ? colors.accent : colors.accentMuted,
              },
            ]}
          />
        ))}
      </View>
      <View style={layoutStyles.row}>
        <AppText variant="caption" color="textSecondary">
          {firstLabel}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
          Swipe the chart for earlier years
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {lastLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xs, paddingTop: spacing.md },
  bars: { height: HEIGHT + 1, flexDirection: 'row', alignItems: 'flex-end', gap: 1, borderBottomWidth: 1 },
  bar: { flex: 1, borderRadius: 1 },
  hint: { flex: 1, fontWeight: '400' },
});

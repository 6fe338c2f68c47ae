import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { spacing, useTheme } from '../../../components/theme';
import { useFormatter } from '../../../hooks/useDependencies';

export interface Bar {
  value: number;
  axisLabel: string;
  /** The spoken label, including the value. */
  label: string;
  onPress?: () => void;
}

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 92;

/** Bars share the width. If they do not fit, the chart scrolls and starts at the last one. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxValue = Math.max(...bars.map((bar) => bar.value));

  function renderColumn({ value, axisLabel, label, onPress }: Bar, index: number): ReactNode {
    const barStyle =
      value === 0
        ? { height: 1, backgroundColor: colors.separator }
        : {
            height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue),
            backgroundColor: value === maxValue ? colors.accent : colors.accentMuted,
          };
    const content = (
      <>
        {value > 0 && (
          <AppText variant="caption" align="center">
            {formatNumber(value)}
          </AppText>
        )}
        <View style={[styles.bar, barStyle]} />
        <AppText variant="caption" color="textSecondary" align="center" style={styles.axisLabel}>
          {axisLabel}
        </AppText>
      </>
    );
    return value > 0 && onPress ? (
      <Touchable key={index} label={label} onPress={onPress} style={styles.column}>
        {content}
      </Touchable>
    ) : (
      <View key={index} accessible role="group" aria-label={label} style={styles.column}>
        {content}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.chart}
    >
      {bars.map(renderColumn)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, justifyContent: 'center' },
  column: {
    flexGrow: 1,
    minWidth: 21,
    maxWidth: 64,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  bar: { borderRadius: 5 },
  axisLabel: { minWidth: 17, fontSize: 11, fontWeight: '400' },
});

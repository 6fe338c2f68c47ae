import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDateParts, getDatePrecision } from '../../domain/dates';
import type { EventDate } from '../../domain/records';
import { useFormatter } from '../../hooks/useDependencies';
import { AppText } from '../text/AppText';

/** Leaves the row's width to the title at large text sizes. The row's label has the full date. */
const MAX_TEXT_SCALE = 1.3;

export function DateBlock({ date, isYearVisible }: { date: EventDate; isYearVisible: boolean }): ReactNode {
  const { formatMonth, formatNumber } = useFormatter();
  const { year, month, day } = getDateParts(date);
  const precision = getDatePrecision(date);

  return (
    <View style={styles.block}>
      {precision !== 'year' && (
        <AppText variant="overline" color="accent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {formatMonth(month, 'shortMonth')}
        </AppText>
      )}
      {precision === 'day' && (
        <AppText variant="section" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.day}>
          {formatNumber(day)}
        </AppText>
      )}
      {(isYearVisible || precision !== 'day') && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {year}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 38, alignItems: 'center' },
  day: { lineHeight: 24 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventTotals } from '../../domain/events/eventRelations';
import { pluralizeNoun } from '../../domain/formatter';
import { useFormatter } from '../../hooks/useDependencies';
import { AppText } from '../text/AppText';
import { spacing, type ColorName } from '../theme';

const TOTAL_NOUNS: Record<keyof EventTotals, [singular: string, plural?: string]> = {
  eventCount: ['concert'],
  artistCount: ['artist'],
  venueCount: ['venue'],
  cityCount: ['city', 'cities'],
  countryCount: ['country', 'countries'],
};

interface FigureProps {
  value: string;
  label: string;
  valueColor?: ColorName;
  isOnMedia?: boolean;
}

export function Figure({ value, label, valueColor = 'text', isOnMedia }: FigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.figure}>
      <AppText variant="section" color={isOnMedia ? 'onMedia' : valueColor}>
        {value}
      </AppText>
      <AppText variant="detail" color={isOnMedia ? 'onMediaSecondary' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}

interface TotalFiguresProps {
  totals: EventTotals;
  keys: readonly (keyof EventTotals)[];
  isOnMedia?: boolean;
  /** Additional figures. */
  children?: ReactNode;
}

export function TotalFigures({ totals, keys, isOnMedia, children }: TotalFiguresProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.row}>
      {keys.map((key) => (
        <Figure
          key={key}
          value={formatNumber(totals[key])}
          label={pluralizeNoun(totals[key], ...TOTAL_NOUNS[key])}
          isOnMedia={isOnMedia}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1 },
});

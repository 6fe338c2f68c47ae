import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCoverDesign } from '../../domain/coverArt';
import type { RankingEntry, RankingType } from '../../domain/statistics/rankings';
import { useFormatter } from '../../hooks/useDependencies';
import { Thumbnail } from '../art/Cover';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { layoutStyles, radii, spacing } from '../theme';

export const RANKING_ROW_HEIGHT = 48;
const ART_SIZE = 36;

interface RankingRowProps {
  type: RankingType;
  entry: RankingEntry;
  /** The event count of the first entry, which gets a full bar. */
  maxEventCount: number;
  onPress: () => void;
}

export function RankingRow({
  type,
  entry: { key, name, qualifier, events },
  maxEventCount,
  onPress,
}: RankingRowProps): ReactNode {
  const { formatNumber, formatCount } = useFormatter();
  const { palette } = getCoverDesign(name);
  const label = [name, qualifier, formatCount(events.length, 'concert')].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={onPress} style={[layoutStyles.row, styles.row]}>
      {type === 'countries' ? (
        <View style={[layoutStyles.centered, styles.countryCode, { backgroundColor: palette.dark }]}>
          <AppText variant="detailStrong" allowFontScaling={false} style={{ color: palette.light }}>
            {key}
          </AppText>
        </View>
      ) : (
        <Thumbnail name={name} size={ART_SIZE} isRound={type === 'artists'} />
      )}
      <View style={styles.content}>
        <View style={layoutStyles.row}>
          <AppText numberOfLines={1} style={layoutStyles.fill}>
            {name}
            {qualifier !== '' && <AppText variant="detail" color="textSecondary">{`  ${qualifier}`}</AppText>}
          </AppText>
          <AppText variant="bodyStrong">{formatNumber(events.length)}</AppText>
        </View>
        <View
          style={[
            styles.bar,
            { width: `${(100 * events.length) / maxEventCount}%`, backgroundColor: palette.middle },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: RANKING_ROW_HEIGHT, gap: spacing.md },
  countryCode: { width: ART_SIZE, height: ART_SIZE, borderRadius: ART_SIZE / 4 },
  content: { flex: 1, gap: spacing.xs },
  bar: { minWidth: 4, height: 4, borderRadius: radii.pill },
});

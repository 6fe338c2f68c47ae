import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/art/Cover';
import { AppText } from '../../components/text/AppText';
import { fixedColors, layoutStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../components/theme';
import { useFormatter } from '../../hooks/useDependencies';

export const VENUE_PIN_SIZE = 52;

export function VenuePin({ name, isSelected }: { name: string; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.fill, layoutStyles.centered]}>
      <View style={[styles.border, { backgroundColor: isSelected ? colors.accent : fixedColors.onMedia }]}>
        <Thumbnail name={name} size={isSelected ? 46 : 36} isRound />
      </View>
    </View>
  );
}

export function getClusterPinSize(venueCount: number): number {
  return Math.round(MIN_TOUCH_SIZE + Math.min(20, 9 * Math.log10(venueCount)));
}

export function ClusterPin({ venueCount }: { venueCount: number }): ReactNode {
  const { accent } = useTheme().colors;
  const { formatNumber } = useFormatter();
  return (
    <View style={[styles.disc, styles.halo, { backgroundColor: `${accent}45` }]}>
      <View style={[styles.disc, layoutStyles.centered, { backgroundColor: accent }]}>
        <AppText variant="bodyStrong" color="onAccent" allowFontScaling={false}>
          {formatNumber(venueCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { padding: 3, borderRadius: radii.pill },
  disc: { flex: 1, borderRadius: radii.pill },
  halo: { padding: 5 },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { fixedColors, radii, spacing } from '../../components/theme';
import { useFormatter } from '../../hooks/useDependencies';

interface OffscreenIndicatorProps {
  side: 'left' | 'right';
  venueCount: number;
  top: number;
}

export function OffscreenIndicator({ side, venueCount, top }: OffscreenIndicatorProps): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  if (venueCount === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(venueCount, 'venue')} to the ${side}`}
      style={[styles.indicator, styles[side], { top }]}
    >
      <Icon icon={side === 'left' ? ChevronLeft : ChevronRight} color="onMedia" size={16} />
      <AppText variant="detailStrong" color="onMedia">{`${formatNumber(venueCount)} more`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.mediaOverlay,
  },
  left: { left: spacing.md, flexDirection: 'row' },
  right: { right: spacing.md, flexDirection: 'row-reverse' },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/art/Cover';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { fixedColors, layoutStyles, radii, spacing } from '../../components/theme';
import type { ArLabel } from '../../domain/ar/labelLayout';
import { formatVenueDistance } from '../../domain/ar/nearbyVenues';
import { joinDetails } from '../../domain/formatter';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { useFormatter } from '../../hooks/useDependencies';

export const LABEL_WIDTH = 204;
export const LABEL_HEIGHT = 56;
/** The layout needs a fixed label size. The list of nearby venues scales fully. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export const VenueLabel = memo(function VenueLabel({
  label: { venue, overflowCount },
}: {
  label: ArLabel;
}): ReactNode {
  const { formatNumber, formatCount } = useFormatter();
  const { openRecord } = useRecordNavigation();
  const { record, events } = venue.group;
  const details = joinDetails(
    formatVenueDistance(venue, formatNumber),
    overflowCount > 0 ? `${formatNumber(overflowCount)} behind it` : formatCount(events.length, 'concert'),
  );

  return (
    <Touchable
      label={`${record.name}, ${details}`}
      onPress={() => openRecord(record)}
      style={[layoutStyles.row, styles.label]}
    >
      <Thumbnail name={record.name} size={40} />
      <View style={layoutStyles.shrink}>
        <AppText variant="bodyStrong" color="onMedia" {...TEXT_PROPS}>
          {record.name}
        </AppText>
        <AppText variant="detail" color="onMediaSecondary" {...TEXT_PROPS}>
          {details}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  label: {
    maxWidth: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: fixedColors.mediaSurface,
  },
});

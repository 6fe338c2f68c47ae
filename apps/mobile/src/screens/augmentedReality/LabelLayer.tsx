import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapDot } from '../../components/map/PositionDot';
import { fixedColors, spacing } from '../../components/theme';
import {
  countVenuesBySide,
  getHorizontalFieldOfView,
  getLabelSide,
  layOutLabels,
} from '../../domain/ar/labelLayout';
import type { NearbyVenue } from '../../domain/ar/nearbyVenues';
import type { CompassState } from '../../hooks/ar/useCompass';
import { BearingAnchor } from './BearingAnchor';
import { OffscreenIndicator } from './OffscreenIndicator';
import { LABEL_HEIGHT, LABEL_WIDTH, VenueLabel } from './VenueLabel';

const ROW_HEIGHT = LABEL_HEIGHT + spacing.lg;
const MIN_STEM_HEIGHT = 20;
const TOP_BAR_HEIGHT = 64;
const HORIZON_FRACTION = 0.6;

export function LabelLayer({ venues, compass }: { venues: NearbyVenue[]; compass: CompassState }): ReactNode {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fieldOfView = getHorizontalFieldOfView(frame);
  const pointsPerDegree = frame.width / fieldOfView;
  const horizonY = frame.height * HORIZON_FRACTION;
  const rowCount = Math.floor((horizonY - MIN_STEM_HEIGHT - insets.top - TOP_BAR_HEIGHT) / ROW_HEIGHT);
  const labelWidthDegrees = (LABEL_WIDTH + spacing.sm) / pointsPerDegree;

  const labels = useMemo(
    () => layOutLabels(venues, rowCount, labelWidthDegrees),
    [venues, rowCount, labelWidthDegrees],
  );
  const counts = countVenuesBySide(labels, compass.headingDegrees, fieldOfView);
  // A label is mounted one label width before it enters the view.
  const mountedLabels = labels
    .filter(
      (label) =>
        getLabelSide(label, compass.headingDegrees, fieldOfView + 3 * labelWidthDegrees) === 'center',
    )
    .map((label) => ({
      label,
      key: label.venue.group.record.id,
      top: horizonY - MIN_STEM_HEIGHT - (label.rowIndex + 1) * ROW_HEIGHT,
      anchor: {
        bearingDegrees: label.venue.bearingDegrees,
        heading: compass.smoothHeading,
        pointsPerDegree,
        width: LABEL_WIDTH,
      },
    }));

  return (
    <View style={StyleSheet.absoluteFill}>
      {/* All stems come first, so that none crosses a label. */}
      {mountedLabels.map(({ key, top, anchor }) => (
        <BearingAnchor key={key} {...anchor} style={{ top: top + LABEL_HEIGHT }}>
          <View style={[styles.stem, { height: horizonY - top - LABEL_HEIGHT }]} />
          <MapDot />
        </BearingAnchor>
      ))}
      {mountedLabels.map(({ label, key, top, anchor }) => (
        <BearingAnchor key={key} {...anchor} style={{ top }}>
          <VenueLabel label={label} />
        </BearingAnchor>
      ))}
      <OffscreenIndicator side="left" venueCount={counts.left} top={horizonY + spacing.xxl} />
      <OffscreenIndicator side="right" venueCount={counts.right} top={horizonY + spacing.xxl} />
    </View>
  );
}

const styles = StyleSheet.create({ stem: { width: 1.5, backgroundColor: fixedColors.onMediaSecondary } });

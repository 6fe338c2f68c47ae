import { wrapDegrees } from '../map/angles';
import type { Size } from '../map/projection';
import { RADIANS_PER_DEGREE } from '../venues/coordinates';
import type { NearbyVenue } from './nearbyVenues';

/** The camera module exposes no field of view. This is typical for a main camera in portrait. */
const VERTICAL_FIELD_OF_VIEW_DEGREES = 67;

/** The preview is cropped to fill `size`. */
export function getHorizontalFieldOfView({ width, height }: Size): number {
  const halfHeight = Math.tan((VERTICAL_FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE);
  return (2 * Math.atan((halfHeight * width) / height)) / RADIANS_PER_DEGREE;
}

export interface ArLabel {
  venue: NearbyVenue;
  /** Row 0 is nearest the horizon. */
  rowIndex: number;
  /** More distant venues in about the same direction, for which no row was free. */
  overflowCount: number;
}

function getAngularDistance(label: ArLabel, venue: NearbyVenue): number {
  const difference = Math.abs(label.venue.bearingDegrees - venue.bearingDegrees);
  return difference > 180 ? 360 - difference : difference;
}

/**
 * Assigns each venue the lowest free row on the full circle, so labels never overlap and never change rows while
 * the user turns. `venues` is sorted nearest first.
 */
export function layOutLabels(
  venues: readonly NearbyVenue[],
  rowCount: number,
  labelWidthDegrees: number,
): ArLabel[] {
  const rows = Array.from({ length: Math.max(1, rowCount) }, (): ArLabel[] => []);
  const labels: ArLabel[] = [];

  for (const venue of venues) {
    const rowIndex = rows.findIndex((row) =>
      row.every((label) => getAngularDistance(label, venue) >= labelWidthDegrees),
    );
    const freeRow = rows[rowIndex];
    if (freeRow) {
      const label = { venue, rowIndex, overflowCount: 0 };
      freeRow.push(label);
      labels.push(label);
    } else {
      const topLabel = rows.at(-1)?.find((label) => getAngularDistance(label, venue) < labelWidthDegrees);
      if (topLabel) topLabel.overflowCount++;
    }
  }
  return labels;
}

/** Returns the side of the view on which `label` lies, or `center` if it is within `fieldOfViewDegrees`. */
export function getLabelSide(
  label: ArLabel,
  headingDegrees: number,
  fieldOfViewDegrees: number,
): 'left' | 'center' | 'right' {
  const offsetDegrees = wrapDegrees(label.venue.bearingDegrees - headingDegrees);
  if (Math.abs(offsetDegrees) <= fieldOfViewDegrees / 2) return 'center';
  return offsetDegrees < 0 ? 'left' : 'right';
}

export function countVenuesBySide(
  labels: readonly ArLabel[],
  headingDegrees: number,
  fieldOfViewDegrees: number,
): Record<'left' | 'center' | 'right', number> {
  const counts = { left: 0, center: 0, right: 0 };
  for (const label of labels)
    counts[getLabelSide(label, headingDegrees, fieldOfViewDegrees)] += 1 + label.overflowCount;
  return counts;
}

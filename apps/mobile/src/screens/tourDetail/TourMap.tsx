import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../components/layout/Card';
import { MAP_DOT_SIZE, MapDot } from '../../components/map/PositionDot';
import { StaticMap } from '../../components/map/StaticMap';
import { useTheme } from '../../components/theme';
import { fitViewport } from '../../domain/map/viewportFitting';
import type { EventSummary } from '../../domain/records';
import { hasCoordinates } from '../../domain/venues/coordinates';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';

const MAP_HEIGHT = 220;
const MAP_PADDING = 28;
/** Beyond this count the markers would hide the path. */
const MAX_MARKER_COUNT = 80;

/** `events` is sorted oldest first. */
export function TourMap({ events }: { events: readonly EventSummary[] }): ReactNode {
  const { maps } = useDependencies();
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const stops = events
    .filter((event) => !event.cancelled)
    .map((event) => event.venue)
    .filter(hasCoordinates);
  const venues = [...new Set(stops)];
  if (!maps || stops.length === 0) return null;

  const markers = venues.map((venue) => ({
    key: `${venue.id}/${colors.accent}`,
    label: venue.name,
    position: venue,
    size: MAP_DOT_SIZE,
    content: <MapDot />,
  }));
  return (
    <View accessible role="img" aria-label={`Map of the tour with ${formatCount(stops.length, 'stop')}`}>
      <RowCard>
        <StaticMap
          height={MAP_HEIGHT}
          getViewport={({ width, height }) =>
            fitViewport(venues, { width: width - 2 * MAP_PADDING, height: height - 2 * MAP_PADDING })
          }
          path={{ positions: stops, color: colors.accent }}
          markers={markers.length <= MAX_MARKER_COUNT ? markers : []}
        />
      </RowCard>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size, Viewport } from '../../domain/map/projection';
import { getVenueViewport } from '../../domain/map/viewportFitting';
import type { LocationPrecision } from '../../domain/records';
import type { Coordinates } from '../../domain/venues/coordinates';
import { useDependencies } from '../../hooks/useDependencies';
import type { MapViewProps } from '../../ports/map/maps';
import { MeasuredView } from '../layout/MeasuredView';
import { layoutStyles, useTheme } from '../theme';
import { PositionDot } from './PositionDot';

interface StaticMapProps extends Pick<MapViewProps, 'markers' | 'path'> {
  height: number;
  getViewport: (size: Size) => Viewport;
  children?: ReactNode;
}

/** A map that takes no touches. It renders nothing in a build without maps. */
export function StaticMap({ height, getViewport, children, ...mapProps }: StaticMapProps): ReactNode {
  const { maps } = useDependencies();
  const { colors } = useTheme();
  if (!maps) return null;

  return (
    <View aria-hidden style={{ height, backgroundColor: colors.surfaceRaised }}>
      <MeasuredView style={layoutStyles.passiveOverlay}>
        {(size) => {
          const viewport = getViewport(size);
          return (
            <maps.MapView
              key={JSON.stringify(viewport)}
              size={size}
              initialViewport={viewport}
              isInteractive={false}
              {...mapProps}
            />
          );
        }}
      </MeasuredView>
      {children}
    </View>
  );
}

interface VenueMapProps {
  position: Coordinates;
  precision: LocationPrecision;
  height: number;
}

export function VenueMap({ position, precision, height }: VenueMapProps): ReactNode {
  return (
    <StaticMap height={height} getViewport={() => getVenueViewport(position, precision)}>
      <PositionDot isApproximate={precision !== 'exact'} />
    </StaticMap>
  );
}

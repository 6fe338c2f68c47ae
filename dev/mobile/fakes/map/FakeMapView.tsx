import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { layoutStyles, useTheme } from '../../../../apps/mobile/src/components/theme';
import { wrapDegrees } from '../../../../apps/mobile/src/domain/map/angles';
import {
  getPositionAtOffset,
  getWorldSize,
  projectToWorld,
  type Point,
  type Size,
  type Viewport,
} from '../../../../apps/mobile/src/domain/map/projection';
import type { Coordinates } from '../../../../apps/mobile/src/domain/venues/coordinates';
import type { MapViewProps } from '../../../../apps/mobile/src/ports/map/maps';
import { MAP_COLORS, MapBackground } from './MapBackground';

const ZOOM_PER_WHEEL_UNIT = 1 / 250;

function projectToScreen(position: Coordinates, { center, zoom }: Viewport, size: Size): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: size.width / 2 + (wrapDegrees(position.lng - center.lng) / 360) * worldSize,
    y: size.height / 2 + (projectToWorld(position).y - projectToWorld(center).y) * worldSize,
  };
}

/** Dragging pans, and the mouse wheel zooms. */
export function FakeMapView({
  ref,
  size,
  initialViewport,
  markers = [],
  path,
  onViewportChange,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const colors = MAP_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const [viewport, setViewport] = useState(initialViewport);
  const dragStartRef = useRef({ x: 0, y: 0, viewport });

  function settleViewport(nextViewport: Viewport): void {
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }
  useImperativeHandle(ref, () => ({ animateToViewport: settleViewport }));

  const gestureProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }: GestureResponderEvent): void {
      dragStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, viewport };
    },
    onResponderMove({ nativeEvent }: GestureResponderEvent): void {
      const start = dragStartRef.current;
      const center = getPositionAtOffset(start.viewport, {
        x: start.x - nativeEvent.pageX,
        y: start.y - nativeEvent.pageY,
      });
      setViewport({ ...viewport, center });
    },
    onResponderRelease: () =>
      viewport === dragStartRef.current.viewport ? onBackgroundPress?.() : settleViewport(viewport),
    onWheel: ({ deltaY }: WheelEvent) =>
      settleViewport({
        ...viewport,
        zoom: Math.max(0.5, Math.min(19, viewport.zoom - deltaY * ZOOM_PER_WHEEL_UNIT)),
      }),
  };
  const pathPoints = path?.positions.map((position) => projectToScreen(position, viewport, size));

  return (
    <View testID="map" style={[styles.map, size]}>
      <View aria-hidden {...gestureProps}>
        <MapBackground viewport={viewport} size={size} colors={colors} />
      </View>
      {pathPoints && (
        <View style={layoutStyles.passiveOverlay}>
          <Svg {...size}>
            <Polyline
              points={pathPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={path?.color}
              strokeWidth={3}
            />
          </Svg>
        </View>
      )}
      {markers.map(({ key, label, position, size: edge, content, onPress }) => {
        const { x, y } = projectToScreen(position, viewport, size);
        return (
          <Pressable
            key={key}
            role="button"
            aria-label={label}
            disabled={!onPress}
            onPress={onPress}
            style={[styles.marker, { left: x - edge / 2, top: y - edge / 2, width: edge, height: edge }]}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute' },
});

import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../../ports/map/maps';
import { createAppleRegion, createGoogleCamera, createLatLng, createViewport } from './regions';

const ANIMATION_DURATION_MS = 350;
/** Android redraws a marker's bitmap continuously while it tracks view changes, so tracking ends after this time. */
const MARKER_DRAW_DURATION_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function NativeMarker({
  marker: { label, position, size, content, onPress },
}: {
  marker: MapMarker;
}): ReactNode {
  const [isDrawing, setIsDrawing] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawing(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={createLatLng(position)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={onPress}
    >
      {/* Android measures the first child, so it must have a fixed size and must not be flattened. */}
      <View collapsable={false} style={{ width: size, height: size }}>
        {content}
      </View>
    </Marker>
  );
}

/** Follows the system's color scheme. Android ignores that scheme if `liteMode` is present, even as false. */
export function NativeMapView({
  ref,
  size,
  initialViewport,
  isInteractive,
  markers = [],
  path,
  onViewportChange,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const initialViewportProps =
    Platform.OS === 'ios'
      ? { initialRegion: createAppleRegion(initialViewport, size) }
      : { initialCamera: createGoogleCamera(initialViewport) };

  useImperativeHandle(ref, () => ({
    animateToViewport(viewport) {
      const map = mapRef.current;
      if (Platform.OS === 'ios')
        map?.animateToRegion(createAppleRegion(viewport, size), ANIMATION_DURATION_MS);
      else map?.animateCamera(createGoogleCamera(viewport), { duration: ANIMATION_DURATION_MS });
    },
  }));

  return (
    <MapView
      ref={mapRef}
      style={size}
      {...initialViewportProps}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onViewportChange?.(createViewport(region, size))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onBackgroundPress?.()}
    >
      {path && (
        <Polyline
          coordinates={path.positions.map(createLatLng)}
          strokeColor={path.color}
          strokeWidth={3}
          geodesic
        />
      )}
      {isReady && markers.map((marker) => <NativeMarker key={marker.key} marker={marker} />)}
    </MapView>
  );
}

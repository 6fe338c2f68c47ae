import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Camera } from 'react-native-maps';
import type { MapCamera } from '../../domain/map/orbit';
import type { AerialViewProps } from '../../ports/map/maps';
import { createLatLng } from './regions';

function createNativeCamera({ center, headingDegrees, pitchDegrees, altitudeM, zoom }: MapCamera): Camera {
  return {
    center: createLatLng(center),
    heading: headingDegrees,
    pitch: pitchDegrees,
    altitude: altitudeM,
    zoom,
  };
}

export function NativeAerialView({ ref, initialCamera, onReady }: AerialViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);

  // animateCamera cannot drive the orbit, because iOS ignores its duration.
  useImperativeHandle(ref, () => ({
    setCamera: (camera) => mapRef.current?.setCamera(createNativeCamera(camera)),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      // Android shows the road map for the flyover types.
      mapType={Platform.OS === 'ios' ? 'hybridFlyover' : 'hybrid'}
      initialCamera={createNativeCamera(initialCamera)}
      scrollEnabled={false}
      zoomEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      onMapReady={onReady}
    />
  );
}

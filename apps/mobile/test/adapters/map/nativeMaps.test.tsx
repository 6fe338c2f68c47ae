import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { mapHandle } from 'react-native-maps';
import { createNativeMaps } from '../../../src/adapters/map/nativeMaps';
import { getOrbitCamera } from '../../../src/domain/map/orbit';
import { describePlatform } from '../platforms';

jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  const handle = { animateToRegion: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() };
  function MockMapView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => handle);
    return React.createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    mapHandle: handle,
  };
});
jest.useFakeTimers();

const { MapView, AerialView } = createNativeMaps({ hasAndroidApiKey: true });
const CENTER = { lat: 50, lng: 10 };
const VIEWPORT = { center: CENTER, zoom: 3 };
const MARKER = { key: 'pin', label: 'Pin', position: CENTER, size: 52, content: null };

const getMapProps = () => screen.toJSON().props;
const emitMapEvent = (name, payload) => act(() => getMapProps()[name](payload));

function renderMap(props = {}) {
  const ref = createRef();
  render(
    <MapView
      ref={ref}
      size={{ width: 256, height: 760 }}
      initialViewport={VIEWPORT}
      isInteractive
      {...props}
    />,
  );
  return ref;
}

function getReportedViewport(region) {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  emitMapEvent('onRegionChangeComplete', {
    latitude: 30,
    longitude: 10,
    latitudeDelta: 60,
    longitudeDelta: 45,
    ...region,
  });
  return onViewportChange.mock.lastCall[0];
}

test('only Android has no maps without an API key', () => {
  expect(createNativeMaps({ hasAndroidApiKey: false }) === null).toBe(Platform.OS === 'android');
});

test.each([true, false])(
  'liteMode, which disables the dark map, is absent with isInteractive=%s',
  (isInteractive) => {
    renderMap({ isInteractive });

    expect(getMapProps()).not.toHaveProperty('liteMode');
  },
);

test('markers wait until the map is ready', () => {
  renderMap({ markers: [MARKER] });

  expect(screen.toJSON().children).toBeNull();
});

test('a marker has one child of fixed size that is not flattened', () => {
  renderMap({ markers: [MARKER] });

  emitMapEvent('onMapReady');

  expect(screen.toJSON().children[0].children).toMatchObject([
    { props: { collapsable: false, style: { width: 52, height: 52 } } },
  ]);
});

test('a marker stops tracking view changes once it is drawn', () => {
  renderMap({ markers: [MARKER] });
  emitMapEvent('onMapReady');

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.toJSON().children[0].props.tracksViewChanges).toBe(false);
});

test.each([
  ['marker-press', 0],
  ['press', 1],
  [undefined, 1],
])('action=%s counts as %i background presses', (action, expectedCount) => {
  const onBackgroundPress = jest.fn();
  renderMap({ onBackgroundPress });

  emitMapEvent('onPress', { nativeEvent: { action } });

  expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
});

test('the reported viewport has the center of the view', () => {
  // Halfway between 0° and 60° on a Mercator map lies 35.26°.
  const expectedLat = Platform.select({ ios: 30, android: 35.26 });

  expect(getReportedViewport({})).toEqual({
    center: { lat: expect.closeTo(expectedLat), lng: expect.closeTo(10) },
    zoom: 3,
  });
});

test('a negative longitudeDelta across the antimeridian gives the same zoom', () => {
  expect(getReportedViewport({ longitude: 179, longitudeDelta: 45 - 360 }).zoom).toBe(3);
});

describePlatform('ios', () => {
  test('a viewport becomes a region around its own center', () => {
    const expectedRegion = {
      latitude: 50,
      longitude: 10,
      latitudeDelta: expect.closeTo(0),
      longitudeDelta: 45,
    };

    renderMap().current.animateToViewport(VIEWPORT);

    expect(getMapProps().initialRegion).toEqual(expectedRegion);
    expect(mapHandle.animateToRegion.mock.lastCall[0]).toEqual(expectedRegion);
  });

  test('a region is never wider than the world', () => {
    renderMap({ initialViewport: { center: CENTER, zoom: -1 } });

    expect(getMapProps().initialRegion.longitudeDelta).toBeLessThan(360);
  });
});

describePlatform('android', () => {
  test('a viewport becomes a camera, which needs no layout', () => {
    const expectedCamera = { center: { latitude: 50, longitude: 10 }, zoom: 3, heading: 0, pitch: 0 };

    renderMap().current.animateToViewport(VIEWPORT);

    expect(getMapProps().initialCamera).toEqual(expectedCamera);
    expect(mapHandle.animateCamera.mock.lastCall[0]).toEqual(expectedCamera);
  });
});

test("the aerial view uses the platform's satellite map type", () => {
  render(<AerialView initialCamera={getOrbitCamera(CENTER, 'exact', 0)} />);

  expect(getMapProps().mapType).toBe(Platform.select({ ios: 'hybridFlyover', android: 'hybrid' }));
});

test('an aerial camera has both altitude and zoom', () => {
  const camera = { center: CENTER, headingDegrees: 90, pitchDegrees: 60, altitudeM: 280, zoom: 17 };
  const ref = createRef();
  render(<AerialView ref={ref} initialCamera={camera} />);

  ref.current.setCamera(camera);

  expect(mapHandle.setCamera).toHaveBeenCalledWith({
    center: { latitude: 50, longitude: 10 },
    heading: 90,
    pitch: 60,
    altitude: 280,
    zoom: 17,
  });
});

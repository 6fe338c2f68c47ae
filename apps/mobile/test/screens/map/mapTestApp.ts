import { act, screen } from '@testing-library/react-native';
import { FakeMapView } from '../../../../../dev/mobile/fakes/map/FakeMapView';
import { buildVenueFields } from '../../support/builders';
import { openTab } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

/** Opens the Map tab with one event at each of `venues`. */
export async function openMap(venues, device) {
  const context = await renderApp({
    events: venues.map((venue) => ({ venue: buildVenueFields(venue) })),
    device,
  });
  await openTab('Map');
  return context;
}

/** The props of every mounted map, also on covered screens. The last belongs to the top screen. */
export function listMountedMaps() {
  return screen.UNSAFE_queryAllByType(FakeMapView).map((map) => map.props);
}

export function moveMap(center, zoom) {
  act(() => listMountedMaps().at(-1).onViewportChange({ center, zoom }));
}

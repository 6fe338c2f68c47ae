import { buildVenueFields } from '../../support/builders';
import { openTab, pressButton, queryButton } from '../../support/interactions';
import { listStoredEvents, renderApp } from '../../support/renderApp';
import { listMountedMaps, moveMap, openMap } from './mapTestApp';

test('the event shows a static map of its venue', async () => {
  await renderApp({ events: [{}] });

  await pressButton(/, 10 June 2023/);

  expect(listMountedMaps()).toMatchObject([
    { isInteractive: false, initialViewport: { center: { lat: 53.54, lng: 9.98 } } },
  ]);
});

test('the tour map joins the stops in date order, without cancelled ones', async () => {
  const buildStop = (date, lat, cancelled = false) => ({
    date,
    cancelled,
    tourName: 'Low Tide',
    venue: buildVenueFields({ lat }),
  });
  await renderApp({
    events: [
      buildStop('2023-06-12', 53.1),
      buildStop('2023-06-10', 53.3),
      buildStop('2023-06-11', 53.2, true),
    ],
  });

  await pressButton(/, 10 June 2023/);
  await pressButton('Low Tide, All dates');

  expect(listMountedMaps().at(-1).path.positions).toMatchObject([{ lat: 53.3 }, { lat: 53.1 }]);
});

test.each([
  [16, 'Use this position', 'exact'],
  [10, 'Use as approximate position', 'city'],
])('at zoom %i, "%s" stores the precision %s', async (zoom, buttonLabel, locationPrecision) => {
  const context = await openMap([{}]);
  await pressButton('Pin: Harbour Hall');
  await pressButton(/^Harbour Hall, Hamburg/);
  await pressButton('Edit');
  await pressButton('Set on the map');

  moveMap({ lat: 48.1, lng: 11.5 }, zoom);
  await pressButton(buttonLabel);
  await pressButton('Save');

  expect(await listStoredEvents(context)).toMatchObject([
    { venue: { lat: 48.1, lng: 11.5, locationPrecision } },
  ]);
});

test('a build without maps neither mounts nor offers one on any screen', async () => {
  await renderApp({ events: [{ tourName: 'Low Tide' }], device: { maps: 'missing' } });
  await openTab('Map');

  for (const buttonName of [
    /^Harbour Hall, Hamburg/,
    'Edit',
    'Cancel',
    /, 10 June 2023/,
    'Low Tide, All dates',
    'Back',
  ]) {
    expect(listMountedMaps()).toHaveLength(0);
    expect(queryButton(/^(Show as map|Fly over|Set on the map)$/)).toBeNull();
    await pressButton(buttonName);
  }
});

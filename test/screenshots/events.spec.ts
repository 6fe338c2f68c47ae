import { test } from './fixtures';

test('first launch and first event', async ({ app, page, captureScreen }) => {
  await page.goto('/');
  await app.getButton('Continue without account').waitFor();
  await captureScreen('welcome');
  await app.pressButton('Continue without account');
  await captureScreen('concerts-empty');
  await app.pressButton('Add a concert');
  await captureScreen('editor-empty');
  await app.pressButton('Save');
  await captureScreen('editor-errors');
  await app.pressButton('Choose a venue');
  await captureScreen('venue-search-empty');
  await app.fillField('Venue or city', 'Molotow Keller');
  await app.pressButton(/^Search the map/);
  await captureScreen('venue-search-map');
  await app.fillField('Venue or city', 'Lüneburg');
  await app.pressButton(/^Lüneburg,/);
  await captureScreen('venue-editor-city');
  await app.fillField('Latitude', '153');
  await app.pressButton('Done');
  await captureScreen('venue-editor-errors');
  await app.pressButton('Cancel');
  await captureScreen('editor-discard');
});

test('event list', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.getButton(/^Next up/).waitFor();
  await captureScreen('concerts');
  await app.selectOption('Artist');
  await captureScreen('concerts-by-artist');
  await app.selectOption('Venue');
  await app.scrollDown(300);
  await captureScreen('concerts-by-venue');
  await app.selectOption('Year');
  await app.swipeRow(/^Okra Sun, Knust/, 'left');
  await captureScreen('concerts-swipe-left');
  await app.pressButton('Search');
  await app.fillField('Artist, venue, city, note…', 'mowen');
  await captureScreen('concerts-search');
  await app.fillField('Artist, venue, city, note…', 'zzz');
  await captureScreen('concerts-search-empty');
});

test('event editor', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.pressButton('New concert');
  await app.fillField('Artist', 'night');
  await app.pressButton(/^The Night Ferries,/);
  await app.fillField('Artist', 'Jun');
  await captureScreen('editor-artists');
  await app.pressButton(/^Juno Vale,/);
  await app.pressButton('Choose a venue');
  await app.fillField('Venue or city', 'round');
  await app.getText('Cities').waitFor();
  await captureScreen('venue-search');
  await app.pressButton(/^Roundhouse,/);
  await app.pressButton(/^Date: choose/);
  await captureScreen('editor-precision-menu');
  await app.pressButton('Only the month');
  await captureScreen('editor-month');
  await app.scrollDown(2000);
  await captureScreen('editor-end');
});

test('detail screens', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.pressButton(/^The Night Ferries, Große Freiheit/);
  await app.getButton('Photo 3, Manual').waitFor();
  await captureScreen('event');
  await app.scrollDown(700);
  await captureScreen('event-scrolled');
  await app.pressButton('Juno Vale');
  await captureScreen('artist');
  await app.pressButton('Edit');
  await captureScreen('artist-editor');
  await app.pressButton('Cancel');
  await app.pressButton('More actions');
  await app.pressButton('Merge into another artist');
  await captureScreen('merge');
  await app.pressButton('Cancel');
  await app.goBack();
  await app.pressButton(/^Große Freiheit 36,/);
  await captureScreen('venue');
  await app.goBack();
  await app.goBack();
  await app.pressButton(/^Marlow Quartet, Elbphilharmonie/);
  await app.pressButton(/^Four Strings North/);
  await captureScreen('tour');
});

test('settings screens', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.swipeRow(/^Okra Sun, Knust/, 'left');
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await app.openTab('Settings');
  await captureScreen('settings');
  await app.pressButton('Artists and venues');
  await captureScreen('artists-and-venues');
  await app.goBack();
  await app.pressButton(/^About/);
  await captureScreen('about');
  await app.goBack();
  await app.pressButton('Recently deleted');
  await captureScreen('recently-deleted');
  await app.pressButton('Restore Okra Sun');
  await captureScreen('recently-deleted-empty');
});

test('long names', async ({ app, captureScreen }) => {
  await app.launch({ data: 'long' });
  await captureScreen('long-concerts');
  await app.selectOption('Venue');
  await captureScreen('long-concerts-by-venue');
  await app.pressButton(/Played$/);
  await captureScreen('long-event');
  await app.pressButton(/^Donaudampf/);
  await captureScreen('long-venue');
  await app.pressButton(/^The International Festival/);
  await captureScreen('long-festival');
  await app.pressButton('Edit');
  await captureScreen('long-editor');
});

for (const database of ['slow', 'unreadable', 'unopenable']) {
  test(`${database} database`, async ({ app, page, captureScreen }) => {
    await page.goto(`/?database=${database}`);
    if (database === 'unopenable') await app.getButton('Try again').waitFor();
    else await app.pressButton('Continue without account');
    await captureScreen(`database-${database}`);
  });
}

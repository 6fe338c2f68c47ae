import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { readVenueFile } from '../../scripts/gazetteer/venueCsv';
import { downloadWikidataVenues } from '../../scripts/gazetteer/wikidata';

const directory = mkdtempSync(path.join(tmpdir(), 'wikidata-test-'));
const outputPath = path.join(directory, 'wikidata.csv');
afterAll(() => rmSync(directory, { recursive: true }));

function buildBinding(itemId, overrides = {}) {
  const values = {
    item: `http://www.wikidata.org/entity/${itemId}`,
    itemLabel: 'Harbour Hall',
    point: 'Point(9.98 53.54)',
    countryCode: 'DE',
    sitelinkCount: '3',
    ...overrides,
  };
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, { type: 'literal', value }]),
  );
}

/** The stub answers with each of `statuses` once, then with 200. Returns the requests that it received. */
async function downloadFromStub(bindings, statuses = []) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const status = statuses[requests.length] ?? 200;
    requests.push({ headers: request.headers, query: new URLSearchParams(await text(request)).get('query') });
    response.writeHead(status, { 'Retry-After': '0', Connection: 'close' });
    response.end(JSON.stringify({ results: { bindings } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    const endpointUrl = `http://127.0.0.1:${server.address().port}/sparql`;
    await downloadWikidataVenues(outputPath, { endpointUrl, contact: 'team@example.com', retryDelayMs: 0 });
    return requests;
  } finally {
    server.close();
  }
}

test('the download is a venue file with one row per item', async () => {
  await downloadFromStub([buildBinding('Q1', { itemLabel: 'Hall "A", East', itemAltLabel: 'Halle A, Ost' })]);

  expect(readVenueFile(outputPath)).toEqual([
    {
      id: 'wikidata:Q1',
      name: 'Hall "A", East',
      aliases: ['Halle A', 'Ost'],
      city: '',
      countryCode: 'DE',
      lat: 53.54,
      lng: 9.98,
    },
  ]);
});

test('items with more sitelinks come first', async () => {
  await downloadFromStub([buildBinding('Q1'), buildBinding('Q2', { sitelinkCount: '20' })]);

  expect(readVenueFile(outputPath).map((venue) => venue.id)).toEqual(['wikidata:Q2', 'wikidata:Q1']);
});

test.each([
  ['no label', { itemLabel: 'Q2' }],
  ['an unknown position', { point: 'http://www.wikidata.org/.well-known/genid/1' }],
  ['a position on another globe', { point: '<http://www.wikidata.org/entity/Q405> Point(1 2)' }],
])('an item with %s is skipped', async (_, overrides) => {
  await downloadFromStub([buildBinding('Q1'), buildBinding('Q2', overrides)]);

  expect(readVenueFile(outputPath)).toHaveLength(1);
});

test('the User-Agent header names the contact', async () => {
  const [request] = await downloadFromStub([buildBinding('Q1')]);

  expect(request.headers['user-agent']).toContain('team@example.com');
});

test('a throttled query is repeated', async () => {
  const requests = await downloadFromStub([buildBinding('Q1')], [429]);

  expect(requests[1].query).toBe(requests[0].query);
});

test('a query that keeps failing leaves the previous file unchanged', async () => {
  writeFileSync(outputPath, 'previous');

  await expect(downloadFromStub([buildBinding('Q1')], [200, 500, 500, 500, 500])).rejects.toThrow(
    'status=500',
  );

  expect(readFileSync(outputPath, 'utf8')).toBe('previous');
});

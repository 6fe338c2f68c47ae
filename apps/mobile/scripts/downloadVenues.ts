import path from 'node:path';
import { parseArgs } from 'node:util';
import { VENUE_DIRECTORY } from './gazetteer/paths';
import { downloadWikidataVenues } from './gazetteer/wikidata';

async function runDownload(): Promise<void> {
  const { values } = parseArgs({
    options: {
      contact: { type: 'string' },
      endpoint: { type: 'string', default: 'https://query.wikidata.org/sparql' },
      output: { type: 'string', default: path.join(VENUE_DIRECTORY, 'wikidata.csv') },
    },
  });
  if (!values.contact) throw new Error('Missing --contact: Wikimedia requires an email address or URL');

  const options = { endpointUrl: values.endpoint, contact: values.contact, retryDelayMs: 60_000 };
  const venueCount = await downloadWikidataVenues(values.output, options);
  console.log(
    `Wrote ${venueCount} venues to ${values.output}. Run "npm run gazetteer:build" to include them.`,
  );
}

runDownload().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

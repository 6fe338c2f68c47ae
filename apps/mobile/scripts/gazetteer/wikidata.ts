import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { compareStrings } from '../../src/domain/collections';
import { runSparqlQuery, type SparqlOptions } from './sparqlClient';
import { ALIAS_SEPARATOR, formatVenueCsv, type VenueCsvRow } from './venueCsv';

const CLASS_IDS_BY_KIND = {
  concert_hall: 'Q1060829',
  opera_house: 'Q153562',
  venue: 'Q8719053',
  theatre: 'Q24354',
  arena: 'Q641226',
  stadium: 'Q483110',
};
const LABEL_LANGUAGES = 'en,mul,de,fr,es,it,pt,nl,sv,da,nb,fi,pl,cs,hu,tr,ru,ja,ko,zh';
/** A point on another globe starts with that globe's URI and does not match. */
const POINT_PATTERN = /^Point\((\S+) (\S+)\)$/i;

const termSchema = z.object({ value: z.string() }).transform((term) => term.value);
const bindingSchema = z.object({
  item: termSchema,
  itemLabel: termSchema,
  itemAltLabel: termSchema.optional(),
  point: termSchema,
  countryCode: termSchema,
  sitelinkCount: termSchema.transform(Number),
});
const responseSchema = z.object({ results: z.object({ bindings: z.array(bindingSchema) }) });

type RankedRow = VenueCsvRow & { sitelinkCount: number };

/** Selects instances of the class and its direct subclasses: a full traversal risks the query timeout. */
function buildVenueQuery(classId: string): string {
  return `SELECT ?item ?itemLabel ?itemAltLabel ?point ?countryCode ?sitelinkCount WHERE {
    ?item wdt:P31/wdt:P279? wd:${classId};
      wdt:P625 ?point;
      wdt:P17/wdt:P297 ?countryCode;
      wikibase:sitelinks ?sitelinkCount.
    SERVICE wikibase:label { bd:serviceParam wikibase:language "${LABEL_LANGUAGES}". }
  }`;
}

/** Returns null for an item without a label, a position on Earth or a country code. */
function convertBinding(binding: z.output<typeof bindingSchema>, kind: string): RankedRow | null {
  const itemId = binding.item.slice(binding.item.lastIndexOf('/') + 1);
  const point = POINT_PATTERN.exec(binding.point);
  const lng = Number(point?.[1]);
  const lat = Number(point?.[2]);
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (binding.itemLabel === itemId || !hasPosition || !/^[A-Z]{2}$/.test(binding.countryCode)) return null;

  return {
    id: `wikidata:${itemId}`,
    name: binding.itemLabel,
    aliases: binding.itemAltLabel?.replaceAll(', ', ALIAS_SEPARATOR) ?? '',
    kind,
    lat,
    lng,
    // Wikidata's administrative unit is often a district, so the build assigns the city by position.
    city: '',
    country_code: binding.countryCode,
    source: 'wikidata',
    sitelinkCount: binding.sitelinkCount,
  };
}

/** Writes the venues with the most sitelinks first, and only if every query succeeded. Returns their count. */
export async function downloadWikidataVenues(outputPath: string, options: SparqlOptions): Promise<number> {
  const rowsById = new Map<string, RankedRow>();
  for (const [kind, classId] of Object.entries(CLASS_IDS_BY_KIND)) {
    const { results } = responseSchema.parse(await runSparqlQuery(buildVenueQuery(classId), options));
    for (const binding of results.bindings) {
      const row = convertBinding(binding, kind);
      if (row && !rowsById.has(row.id)) rowsById.set(row.id, row);
    }
  }
  if (rowsById.size === 0)
    throw new Error(`No venues in the responses of endpointUrl=${options.endpointUrl}`);

  const rows = [...rowsById.values()].sort(
    (first, second) => second.sitelinkCount - first.sitelinkCount || compareStrings(first.id, second.id),
  );
  await writeFile(outputPath, formatVenueCsv(rows));
  return rows.length;
}

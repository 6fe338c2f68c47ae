import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

/** The edge length of the square onto which the outlines are projected. */
export const OUTLINE_WORLD_SIZE = 4096;

let outlines: string[] | undefined;

/** One SVG path per country, in Web Mercator. The data is Natural Earth's, in the public domain. */
export function getCountryOutlines(): string[] {
  if (outlines) return outlines;

  const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
  const projection = geoMercator()
    .scale(OUTLINE_WORLD_SIZE / (2 * Math.PI))
    .translate([OUTLINE_WORLD_SIZE / 2, OUTLINE_WORLD_SIZE / 2]);
  const buildPath = geoPath(projection).digits(1);
  outlines = feature(topology, topology.objects.countries).features.map(
    (country) => buildPath(country) ?? '',
  );
  return outlines;
}

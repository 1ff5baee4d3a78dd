import { strFromU8 } from 'fflate';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import isoCodes from 'i18n-iso-countries/codes.json';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** `countryCode` is ISO 3166-1 alpha-2. A few disputed areas have none, and two shapes share AU. */
export type CountryOutline = Feature<
  Polygon | MultiPolygon,
  { name: string; countryCode?: string }
>;

type WorldTopology = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** Decodes a `countries` file of the world-atlas package into GeoJSON. */
export function decodeOutlines(bytes: Uint8Array): CountryOutline[] {
  const topology = JSON.parse(strFromU8(bytes)) as WorldTopology;
  const codesByNumber = new Map(isoCodes.map(([alpha2, , numeric]) => [numeric, alpha2]));
  return feature(topology, topology.objects.countries).features.map(
    ({ id, geometry, properties: { name } }) => ({
      type: 'Feature',
      geometry: geometry as Polygon | MultiPolygon,
      properties: { name, countryCode: name === 'Kosovo' ? 'XK' : codesByNumber.get(String(id)) },
    }),
  );
}

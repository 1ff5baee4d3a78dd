import { Gazetteer } from './gazetteer';
import { decodeOutlines, type CountryOutline } from './outlines';

/** `coarse` (1:110 million) suits a globe or a world map, `fine` (1:50 million) a few countries. */
export type OutlineDetail = 'coarse' | 'fine';

/** The files that `npm ci` generates in frontend/assets/geo. */
export type GeoFileName = 'gazetteer.tsv' | `outlines-${OutlineDetail}.topojson`;

/** The bundled geographic data, read on first use. */
export interface GeoData {
  loadOutlines(detail: OutlineDetail): Promise<CountryOutline[]>;
  /** The gazetteer is not cached, so its memory is freed once the caller drops it. */
  loadGazetteer(): Promise<Gazetteer>;
}

export function createGeoData(readFile: (name: GeoFileName) => Promise<Uint8Array>): GeoData {
  const outlines: Partial<Record<OutlineDetail, CountryOutline[]>> = {};
  return {
    loadOutlines: async (detail) =>
      (outlines[detail] ??= decodeOutlines(await readFile(`outlines-${detail}.topojson`))),
    loadGazetteer: async () => new Gazetteer(await readFile('gazetteer.tsv')),
  };
}

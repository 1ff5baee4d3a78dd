import { readFile } from 'node:fs/promises';
import { createGeoData } from '@kinbough/core/places/geo-data';

export const nodeGeoData = createGeoData((name) =>
  readFile(new URL(`../../frontend/assets/geo/${name}`, import.meta.url)),
);

import { createGeoData, type GeoData, type GeoFileName } from '@kinbough/core/places/geo-data';
import memoize from 'lodash/memoize';
import type { Files } from '@/platform/platform';
import { useServices } from '@/services/app-services';
import gazetteer from '../../../assets/geo/gazetteer.tsv';
import coarseOutlines from '../../../assets/geo/outlines-coarse.topojson';
import fineOutlines from '../../../assets/geo/outlines-fine.topojson';

const ASSET_MODULES: Record<GeoFileName, number> = {
  'gazetteer.tsv': gazetteer,
  'outlines-coarse.topojson': coarseOutlines,
  'outlines-fine.topojson': fineOutlines,
};

const getGeoData = memoize((files: Files) =>
  createGeoData((name) => files.readAsset(ASSET_MODULES[name])),
);

export function useGeoData(): GeoData {
  return getGeoData(useServices().platform.files);
}

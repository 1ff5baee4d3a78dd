import { createJob } from '@kinbough/core/jobs/job';
import {
  createGeoData,
  type GeoData,
  type GeoFileName,
  type OutlineDetail,
} from '@kinbough/core/places/geo-data';
import {
  projectPolygons,
  type fitProjection,
  type ProjectedOutline,
} from '@kinbough/core/places/projection';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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

/** Projects the world's land in the background. The result does not depend on the tree. */
export function useProjectedOutlines(
  projection: ReturnType<typeof fitProjection>,
  detail: OutlineDetail,
): UseQueryResult<ProjectedOutline[]> {
  const geoData = useGeoData();
  return useQuery({
    queryKey: [
      'projectedOutlines',
      detail,
      projection.scale(),
      projection.translate(),
      projection.clipExtent(),
    ],
    queryFn: async ({ signal }) =>
      projectPolygons(await geoData.loadOutlines(detail), projection, createJob({ signal })),
    structuralSharing: false,
  });
}

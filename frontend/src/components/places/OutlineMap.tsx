import { containsPoint, getBoundingRect, intersectsRect } from '@kinbough/core/paper/geometry';
import { clusterPoints, type Cluster } from '@kinbough/core/places/clusters';
import { fitProjection, getCorners, projectPoint } from '@kinbough/core/places/projection';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import truncate from 'lodash/truncate';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Point } from '@/components/canvas/camera';
import { SYSTEM_FONT } from '@/components/canvas/system-font';
import { ZoomableCanvas, type Viewport } from '@/components/canvas/ZoomableCanvas';
import type { MapMarker, MapProps } from '@/platform/map';
import { CountryLabels, getSeaColor, OutlinePaths } from './OutlinePaths';
import { useProjectedOutlines } from './use-geo-data';

/** The places fill the middle third, which leaves land to pan over and room to zoom in on villages. */
const MAP_FRAME = { width: 24_000, height: 24_000, padding: 8000, minSpanDegrees: 6 };
const MARGIN = 1100;

/** The distance in points within which markers merge. */
const CLUSTER_RADIUS = 30;
const TAP_RADIUS = 28;
const MAX_LABEL_LENGTH = 18;

/** A label is drawn when no other marker lies in this box, in points, beneath its own. */
const LABEL_CLEARANCE = { width: 150, height: 40 };

/** The size on screen of one radian of longitude from which the fine outlines are drawn. */
const FINE_DETAIL_POINTS = 450;

type MarkerCluster = Cluster<MapMarker & Point>;

function hasRoomForLabel(
  cluster: MarkerCluster,
  clusters: MarkerCluster[],
  scale: number,
): boolean {
  const [width, height] = [LABEL_CLEARANCE.width / scale, LABEL_CLEARANCE.height / scale];
  const box = { x: cluster.x - width / 2, y: cluster.y, width, height };
  return !clusters.some((other) => other !== cluster && containsPoint(box, other));
}

function ClusterShape({
  cluster,
  scale,
  hasLabel,
}: {
  cluster: MarkerCluster;
  scale: number;
  hasLabel: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { x, y, items } = cluster;
  const isSingle = items.length === 1;
  const textProps = {
    fontFamily: SYSTEM_FONT,
    fontSize: 12,
    fontWeight: '600',
    textAnchor: 'middle',
  } as const;
  return (
    <G transform={`translate(${x} ${y}) scale(${1 / scale})`}>
      <Circle r={isSingle ? 7 : 15} fill={colors.gold} stroke={colors.onGold} strokeWidth={1.5} />
      {!isSingle && (
        <SvgText {...textProps} y={4} fill={colors.onGold}>
          {items.length}
        </SvgText>
      )}
      {isSingle && hasLabel && (
        <SvgText {...textProps} y={22} fill={colors.text}>
          {truncate(items[0].label, { length: MAX_LABEL_LENGTH, omission: '…' })}
        </SvgText>
      )}
    </G>
  );
}

/** A map of the bundled country outlines, which needs no network. */
export function OutlineMap({ markers, onSelect }: MapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { projection, bounds, getClusters } = useMemo(() => {
    const coordinates = markers.map((marker) => marker.coordinates);
    const fitted = fitProjection(coordinates, MAP_FRAME);
    const points = markers.map((marker) => ({
      ...marker,
      ...projectPoint(fitted, marker.coordinates),
    }));
    const corners = getCorners(coordinates, MAP_FRAME.minSpanDegrees).map((corner) =>
      projectPoint(fitted, corner),
    );
    const clusterAtLevel = memoize((level: number) =>
      clusterPoints(points, CLUSTER_RADIUS / 2 ** (level / 2)),
    );
    return {
      projection: fitted,
      bounds: getBoundingRect(
        corners.map(({ x, y }) => ({
          x: x - MARGIN,
          y: y - MARGIN,
          width: 2 * MARGIN,
          height: 2 * MARGIN,
        })),
      ),
      getClusters: (scale: number) => clusterAtLevel(Math.floor(2 * Math.log2(scale))),
    };
  }, [markers]);
  const coarseOutlines = useProjectedOutlines(projection, 'coarse').data ?? [];
  const fineOutlines = useProjectedOutlines(projection, 'fine').data ?? coarseOutlines;

  const selectNearest = (point: Point, scale: number): void => {
    const getDistance = ({ x, y }: Point): number => Math.hypot(x - point.x, y - point.y) * scale;
    const cluster = minBy(getClusters(scale), getDistance);
    if (cluster && getDistance(cluster) <= TAP_RADIUS) onSelect(cluster.items.map(({ id }) => id));
  };
  const renderContent = ({ scale, ...viewport }: Viewport): ReactElement => {
    const outlines =
      projection.scale() * scale < FINE_DETAIL_POINTS ? coarseOutlines : fineOutlines;
    const visibleOutlines = outlines.filter((outline) => intersectsRect(viewport, outline.bounds));
    const clusters = getClusters(scale).filter((cluster) => containsPoint(viewport, cluster));
    return (
      <>
        <OutlinePaths outlines={visibleOutlines} scale={scale} />
        <CountryLabels outlines={visibleOutlines} markers={clusters} scale={scale} />
        {clusters.map((cluster) => (
          <ClusterShape
            key={cluster.items[0].id}
            cluster={cluster}
            scale={scale}
            hasLabel={hasRoomForLabel(cluster, clusters, scale)}
          />
        ))}
      </>
    );
  };

  return (
    <View style={{ flex: 1, backgroundColor: getSeaColor(theme) }}>
      <ZoomableCanvas
        fillsView
        label={t('places:map.label', { count: markers.length })}
        bounds={bounds}
        renderContent={renderContent}
        onTap={selectNearest}
      />
    </View>
  );
}

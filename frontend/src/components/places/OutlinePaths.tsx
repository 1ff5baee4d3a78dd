import { getCountryName } from '@kinbough/core/places/countries';
import type { ProjectedOutline } from '@kinbough/core/places/projection';
import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Point } from '@/components/canvas/camera';
import { SYSTEM_FONT } from '@/components/canvas/system-font';
import { useLocale } from '@/hooks/use-locale';
import { tintColor, type Theme } from '@/theme/theme';

/** A country is named once it covers this many square points on screen. */
const MIN_LABELLED_AREA = 4000;

/** The distances in points from a name's middle within which a marker would cover it. */
const LABEL_REACH = { x: 60, y: 30 };

export function getSeaColor({ isDark, colors }: Theme): string {
  return isDark ? colors.page : tintColor(colors.info, 0.14);
}

/** Draws land. `scale` is the zoom at which the borders should be a hairline. */
export function OutlinePaths({
  outlines,
  scale = 1,
}: {
  outlines: ProjectedOutline[];
  scale?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <G
      fill={colors.card}
      stroke={colors.connector}
      strokeWidth={0.7 / scale}
      strokeLinejoin="round"
    >
      {outlines.map(({ name, path, bounds }) => (
        <Path key={`${name} ${bounds.x} ${bounds.y} ${path.length}`} d={path} />
      ))}
    </G>
  );
}

export function CountryLabels({
  outlines,
  markers,
  scale,
}: {
  outlines: ProjectedOutline[];
  markers: Point[];
  scale: number;
}): ReactElement[] {
  const { colors } = useTheme();
  const { language } = useLocale();
  const isCovered = ({ x, y }: Point): boolean =>
    markers.some(
      (marker) =>
        Math.abs(marker.x - x) * scale < LABEL_REACH.x &&
        Math.abs(marker.y - y) * scale < LABEL_REACH.y,
    );
  return outlines.flatMap(({ name, countryCode, mainland }) => {
    if (!mainland || !countryCode) return [];
    if (mainland.area * scale ** 2 < MIN_LABELLED_AREA || isCovered(mainland)) return [];
    return (
      <G key={name} transform={`translate(${mainland.x} ${mainland.y}) scale(${1 / scale})`}>
        <Text fontFamily={SYSTEM_FONT} fontSize={12} textAnchor="middle" fill={colors.muted}>
          {getCountryName(countryCode, language)}
        </Text>
      </G>
    );
  });
}

import { getCountryName } from '@kinbough/core/places/countries';
import type { ProjectedOutline } from '@kinbough/core/places/projection';
import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SYSTEM_FONT } from '@/components/canvas/system-font';
import { useLocale } from '@/hooks/use-locale';
import { tintColor, type Theme } from '@/theme/theme';

/** A country is named once it is this many points wide on screen. */
const MIN_LABELLED_WIDTH = 110;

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
  scale,
}: {
  outlines: ProjectedOutline[];
  scale: number;
}): ReactElement[] {
  const { colors } = useTheme();
  const { language } = useLocale();
  return outlines.flatMap(({ name, countryCode, labelPoint, bounds }) => {
    if (!labelPoint || !countryCode || bounds.width * scale < MIN_LABELLED_WIDTH) return [];
    return (
      <G key={name} transform={`translate(${labelPoint.x} ${labelPoint.y}) scale(${1 / scale})`}>
        <Text fontFamily={SYSTEM_FONT} fontSize={12} textAnchor="middle" fill={colors.muted}>
          {getCountryName(countryCode, language)}
        </Text>
      </G>
    );
  });
}

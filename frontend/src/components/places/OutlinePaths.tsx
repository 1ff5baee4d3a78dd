import type { ProjectedOutline } from '@kinbough/core/places/projection';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { tintColor, type Theme } from '@/theme/theme';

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

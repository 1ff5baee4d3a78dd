import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  EMBLEM_BRANCHES,
  EMBLEM_LEAF_TRANSFORMS,
  EMBLEM_SIZE,
  EMBLEM_STROKE_WIDTH,
  LEAF_PATH,
} from '@kinbough/core/brand/emblem-geometry';

export function Emblem({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${EMBLEM_SIZE} ${EMBLEM_SIZE}`}>
      <Path
        d={EMBLEM_BRANCHES}
        fill="none"
        stroke={colors.accent}
        strokeWidth={EMBLEM_STROKE_WIDTH}
        strokeLinecap="round"
      />
      {EMBLEM_LEAF_TRANSFORMS.map((transform) => (
        <Path key={transform} d={LEAF_PATH} transform={transform} fill={colors.gold} />
      ))}
    </Svg>
  );
}

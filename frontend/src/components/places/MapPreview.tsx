import type { Coordinates } from '@kinbough/core/model/place';
import { fitProjection, projectPoint } from '@kinbough/core/places/projection';
import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import type { Size } from '@/components/canvas/camera';
import { MeasuredView } from '@/components/canvas/MeasuredView';
import { cardStyles } from '@/components/ui/layout';
import { getSeaColor, OutlinePaths } from './OutlinePaths';
import { useProjectedOutlines } from './use-geo-data';

const SPAN_DEGREES = 8;

const Frame = styled.View`
  ${cardStyles}
  height: 180px;
  overflow: hidden;
  background-color: ${({ theme }) => getSeaColor(theme)};
`;

function SizedPreview({
  coordinates,
  size,
}: {
  coordinates: Coordinates;
  size: Size;
}): ReactElement {
  const { colors } = useTheme();
  const projection = fitProjection([coordinates], { ...size, minSpanDegrees: SPAN_DEGREES });
  const { data: outlines = [] } = useProjectedOutlines(projection, 'fine');
  const { x, y } = projectPoint(projection, coordinates);
  return (
    <Svg {...size}>
      <OutlinePaths outlines={outlines} />
      <Circle cx={x} cy={y} r={16} fill={colors.gold} opacity={0.25} />
      <Circle cx={x} cy={y} r={6} fill={colors.gold} stroke={colors.onGold} strokeWidth={1.5} />
    </Svg>
  );
}

/** A small fixed map around one point. The coordinates beside it serve screen readers. */
export function MapPreview({ coordinates }: { coordinates: Coordinates }): ReactElement {
  return (
    <Frame aria-hidden>
      <MeasuredView>
        {(size) => <SizedPreview coordinates={coordinates} size={size} />}
      </MeasuredView>
    </Frame>
  );
}

import { CARD_HEIGHT, CARD_WIDTH } from '@kinbough/core/explorer/card-block';
import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/theme';

const RING_GAP = 4;
const BADGE_X = CARD_WIDTH - 10;
const BADGE_Y = CARD_HEIGHT + 2;

/** Where a tap hits the "+" on the focus card, relative to that card. */
export const ADD_BADGE_TARGET = {
  x: BADGE_X - MIN_TOUCH_SIZE / 2,
  y: BADGE_Y - MIN_TOUCH_SIZE / 2,
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
};

/** The gold ring around the focus card, and its "+" for those who can edit. */
export function FocusMarker({ canEdit }: { canEdit: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={-RING_GAP}
        y={-RING_GAP}
        width={CARD_WIDTH + 2 * RING_GAP}
        height={CARD_HEIGHT + 2 * RING_GAP}
        rx={RADII.md + RING_GAP}
        fill="none"
        stroke={colors.gold}
        strokeWidth={2.5}
      />
      {canEdit && (
        <Circle
          cx={BADGE_X}
          cy={BADGE_Y}
          r={13}
          fill={colors.gold}
          stroke={colors.page}
          strokeWidth={2}
        />
      )}
      {canEdit && (
        <Path
          d={`M${BADGE_X - 6} ${BADGE_Y}h12m-6 -6v12`}
          stroke={colors.onGold}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

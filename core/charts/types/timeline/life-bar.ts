import range from 'lodash/range';
import type { Shape } from '../../../paper/scene';
import type { ChartContext, LegendEntry } from '../../chart';
import { formatPath, type Point } from '../../draw/paths';
import type { ChartStyle } from '../../style/chart-style';
import type { Lifespan } from './lifespan';

export const ARROW_LENGTH = 7;

const BAR_HEIGHT = 11;
const MIN_BAR_WIDTH = 2;
const FADE_STEP_COUNT = 8;

function drawSegment(fromX: number, toX: number, y: number, fill: string, opacity?: number): Shape {
  return {
    type: 'rect',
    x: Math.min(fromX, toX),
    y: y - BAR_HEIGHT / 2,
    width: Math.abs(toX - fromX),
    height: BAR_HEIGHT,
    fill,
    opacity,
  };
}

/** Layers translucent segments of growing length, which leaves no seams between the steps. */
function drawFade(solidX: number, clearX: number, y: number, fill: string): Shape[] {
  if (Math.abs(clearX - solidX) < 1) return [];
  return range(1, FADE_STEP_COUNT + 1).map((step) =>
    drawSegment(
      solidX,
      solidX + ((clearX - solidX) * step) / FADE_STEP_COUNT,
      y,
      fill,
      1 / (step + 1),
    ),
  );
}

export function drawLifeBar(
  life: Omit<Lifespan, 'personId'>,
  getX: (year: number) => number,
  y: number,
  fill: string,
): Shape[] {
  const left = getX(life.solidStart);
  const right = Math.max(left + MIN_BAR_WIDTH, getX(life.solidEnd));
  const half = BAR_HEIGHT / 2;
  const bar: Shape = life.isLiving
    ? {
        type: 'path',
        d: formatPath`M${left} ${y - half}H${right}l${ARROW_LENGTH} ${half}l${-ARROW_LENGTH} ${half}H${left}Z`,
        fill,
      }
    : drawSegment(left, right, y, fill);
  return [
    ...drawFade(left, getX(life.start), y, fill),
    bar,
    ...drawFade(right, Math.max(right, getX(life.end)), y, fill),
  ];
}

export function drawMarriageMark(center: Point, style: ChartStyle): Shape {
  return {
    type: 'circle',
    ...center,
    radius: 3.2,
    fill: style.background,
    stroke: style.text,
    strokeWidth: 0.9,
  };
}

export function drawChildMark(center: Point, style: ChartStyle): Shape {
  return { type: 'circle', ...center, radius: 1.5, fill: style.text };
}

export function createBarLegend({ style, locale: { t } }: ChartContext): LegendEntry[] {
  const createBarEntry = (label: string, life: Omit<Lifespan, 'personId'>): LegendEntry => ({
    label,
    drawSymbol: ({ x, y }) => drawLifeBar(life, (offset) => x + offset, y, style.line),
  });
  return [
    {
      label: t('model:eventType.marriage'),
      drawSymbol: (center) => [drawMarriageMark(center, style)],
    },
    { label: t('charts:timeline.child'), drawSymbol: (center) => [drawChildMark(center, style)] },
    createBarEntry(t('charts:timeline.uncertain'), {
      start: -9,
      solidStart: -9,
      solidEnd: -5,
      end: 9,
      isLiving: false,
    }),
    createBarEntry(t('charts:timeline.living'), {
      start: -9,
      solidStart: -9,
      solidEnd: 2,
      end: 2,
      isLiving: true,
    }),
  ];
}

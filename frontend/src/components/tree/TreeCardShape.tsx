import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { CARD_HEIGHT, CARD_WIDTH, type TreeCard } from '@kinbough/core/explorer/card-block';
import { findContinuations } from '@kinbough/core/explorer/layout-tree';
import type { TreeGraph } from '@kinbough/core/graph/tree-graph';
import type { Locale } from '@kinbough/core/i18n/locale';
import { formatSurname, getPrimaryName } from '@kinbough/core/model/names';
import { SEXES, type Person } from '@kinbough/core/model/person';
import { normalizeName } from '@kinbough/core/text/normalize-name';
import { shrinkFontToFit, truncateText } from '@kinbough/core/paper/measure-text';
import type { Font } from '@kinbough/core/paper/scene';
import { memo, type ReactElement } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Image,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SYSTEM_FONT } from '@/components/canvas/system-font';
import { RADII, SEX_COLORS, type ColorName } from '@/theme/theme';

interface TreeCardShapeProps {
  card: TreeCard;
  person: Person;
  graph: TreeGraph;
  locale: Locale;
  portraitUri?: string;
}

interface CardLine {
  text: string;
  font: Font;
  color: ColorName;
}

const MIN_FONT_SIZE = 10;
const LINE_PITCH = 16;
const TEXT_MARGIN = 6;
const PORTRAIT = { x: 6, y: CARD_HEIGHT / 2 - 18, width: 36, height: 36 };
const CARD = { width: CARD_WIDTH, height: CARD_HEIGHT, rx: RADII.md };

const MARK_PATHS = {
  above: `M${CARD_WIDTH / 2 - 6} -6l6 -6l6 6`,
  below: `M${CARD_WIDTH / 2 - 6} ${CARD_HEIGHT + 6}l6 6l6 -6`,
  repeat: `M${CARD_WIDTH - 17} ${CARD_HEIGHT - 13}h7v7h-7zm3 -3h7v7`,
  hidden: `M${CARD_WIDTH - 20} 10q6 -7 12 0q-6 7 -12 0zm1 -5l10 10`,
};

function getCardLines(person: Person, locale: Locale, width: number): CardLine[] {
  const name = getPrimaryName(person);
  const [firstLine = locale.t('model:unnamed'), secondLine = ''] = [
    normalizeName(name?.given),
    formatSurname(name),
  ].filter(Boolean);
  const lines: CardLine[] = [
    { text: firstLine, font: { family: 'sans', size: 13, bold: true }, color: 'text' },
    { text: secondLine, font: { family: 'sans', size: 12 }, color: 'secondary' },
    {
      text: formatLifeYears(person, locale),
      font: { family: 'sans', size: 11 },
      color: 'secondary',
    },
  ];
  return lines
    .filter(({ text }) => text)
    .map((line) => {
      const font = shrinkFontToFit(line.text, line.font, width, MIN_FONT_SIZE);
      return { ...line, font, text: truncateText(line.text, font, width) };
    });
}

/** The gradients and the portrait mask that the cards refer to. */
export function TreeCardDefinitions(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Defs>
      {SEXES.map((sex) => (
        <LinearGradient key={sex} id={`tree-card-${sex}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[SEX_COLORS[sex]]} stopOpacity={isDark ? 0.3 : 0.2} />
          <Stop offset="1" stopColor={colors[SEX_COLORS[sex]]} stopOpacity={0.1} />
        </LinearGradient>
      ))}
      <ClipPath id="tree-card-portrait">
        <Circle cx={PORTRAIT.x + PORTRAIT.width / 2} cy={CARD_HEIGHT / 2} r={PORTRAIT.width / 2} />
      </ClipPath>
    </Defs>
  );
}

export const TreeCardShape = memo(function TreeCardShape({
  card,
  person,
  graph,
  locale,
  portraitUri,
}: TreeCardShapeProps): ReactElement {
  const { colors, isDark } = useTheme();
  const textStart = portraitUri ? PORTRAIT.x + PORTRAIT.width : 0;
  const lines = getCardLines(person, locale, CARD_WIDTH - textStart - 2 * TEXT_MARGIN);
  const firstBaseline = CARD_HEIGHT / 2 + 4.5 - ((lines.length - 1) * LINE_PITCH) / 2;
  const { above, below } = findContinuations(graph, person.id);
  const marks = [
    above && MARK_PATHS.above,
    below && MARK_PATHS.below,
    card.isRepeat && MARK_PATHS.repeat,
    person.hiddenFromExport && MARK_PATHS.hidden,
  ].filter(Boolean);
  return (
    <G transform={`translate(${card.x} ${card.y})`}>
      <Rect {...CARD} fill={isDark ? colors.page : colors.card} />
      <Rect
        {...CARD}
        fill={`url(#tree-card-${person.sex})`}
        stroke={colors[SEX_COLORS[person.sex]]}
        strokeWidth={2}
      />
      {portraitUri ? (
        <Image
          {...PORTRAIT}
          href={portraitUri}
          preserveAspectRatio="xMidYMid slice"
          clipPath="url(#tree-card-portrait)"
        />
      ) : null}
      {lines.map(({ text, font, color }, index) => (
        <Text
          key={index}
          x={(textStart + CARD_WIDTH) / 2}
          y={firstBaseline + index * LINE_PITCH}
          textAnchor="middle"
          fontFamily={SYSTEM_FONT}
          fontSize={font.size}
          fontWeight={font.bold ? '700' : '400'}
          fill={colors[color]}
        >
          {text}
        </Text>
      ))}
      {marks.length > 0 && (
        <Path
          d={marks.join('')}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </G>
  );
});

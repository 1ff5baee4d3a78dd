import { getMatchGrade } from '@kinbough/core/matching/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Text } from '@/components/ui/Text';
import { SPACING, tintColor, type ColorName } from '@/theme/theme';

const DISC_SIZE = 48;
const GRADE_COLORS = { likely: 'success', possible: 'warning', unlikely: 'muted' } as const;

const Disc = styled.View<{ $color: ColorName }>`
  min-width: ${DISC_SIZE}px;
  min-height: ${DISC_SIZE}px;
  padding: ${SPACING.xs}px;
  border-radius: ${DISC_SIZE}px;
  border: 2px solid ${({ theme, $color }) => theme.colors[$color]};
  background-color: ${({ theme, $color }) => tintColor(theme.colors[$color])};
  align-items: center;
  justify-content: center;
`;

/** A match score in a ring of its grade's colour. */
export function ScoreDisc({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Disc
      accessible
      role="img"
      aria-label={t('duplicates:compare.score', { score })}
      $color={GRADE_COLORS[getMatchGrade(score)]}
    >
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {score}
      </Text>
    </Disc>
  );
}

import type { DnaMarker } from '@kinbough/core/editing/dna-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/theme/theme';

const Cell = styled.View`
  min-width: 72px;
  max-width: 100%;
  padding: ${SPACING.xs}px ${SPACING.sm}px;
  border: 1px solid ${({ theme }) => theme.colors.connector};
  border-radius: ${RADII.sm}px;
`;

/** A DNA test's markers, each name above its value. */
export function MarkerTable({ markers = [] }: { markers?: DnaMarker[] }): ReactElement | null {
  const { t } = useTranslation();
  if (markers.length === 0) return null;
  return (
    <Row $wrap $gap="xs" role="list" aria-label={t('person:dna.markerTable')}>
      {markers.map(({ name, value }, index) => (
        <Cell key={index} accessible role="listitem">
          <Text variant="caption" color="muted" align="center">
            {name}
          </Text>
          <Text variant="strong" align="center">
            {value}
          </Text>
        </Cell>
      ))}
    </Row>
  );
}

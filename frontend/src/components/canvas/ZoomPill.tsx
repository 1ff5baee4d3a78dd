import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING, tintColor } from '@/theme/theme';

interface ZoomPillProps {
  onZoom: (factor: number) => void;
  onCenter?: () => void;
  onFit: () => void;
}

const ZOOM_STEP = 1.5;

const Pill = styled.View`
  position: absolute;
  top: ${SPACING.sm}px;
  right: ${SPACING.sm}px;
  flex-direction: row;
  border-radius: ${RADII.sheet}px;
  border: 1px solid ${({ theme }) => tintColor(theme.colors.gold, 0.5)};
  background-color: ${({ theme }) => tintColor(theme.colors.card, 0.9)};
`;

export function ZoomPill({ onZoom, onCenter, onFit }: ZoomPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <IconButton
        icon="add"
        size={20}
        color="text"
        label={t('common:zoom.in')}
        onPress={() => onZoom(ZOOM_STEP)}
      />
      <IconButton
        icon="remove"
        size={20}
        color="text"
        label={t('common:zoom.out')}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      {onCenter && (
        <IconButton
          icon="locate-outline"
          size={20}
          color="text"
          label={t('common:zoom.center')}
          onPress={onCenter}
        />
      )}
      <IconButton icon="scan-outline" size={20} label={t('common:zoom.fit')} onPress={onFit} />
    </Pill>
  );
}

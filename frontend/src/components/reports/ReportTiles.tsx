import type { ReportTypeId } from '@kinbough/core/reports/catalogue';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/theme';
import { getReportIcon } from './report-icons';
import { useContentWidth } from './use-content-width';

const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 3;

interface ReportTilesProps {
  types: ReportTypeId[];
  onSelect: (type: ReportTypeId) => void;
}

export function ReportTiles({ types, onSelect }: ReportTilesProps): ReactElement[] {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(useContentWidth() / (MIN_TILE_WIDTH * fontScale));

  return chunk(types, Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount))).map((rowTypes) => (
    <Row key={rowTypes[0]} $align="stretch">
      {rowTypes.map((type) => (
        <TouchableCard
          key={type}
          aria-label={t(`reports:type.${type}.name`)}
          accessibilityHint={t(`reports:type.${type}.description`)}
          style={{ flex: 1, gap: SPACING.xs, justifyContent: 'flex-start' }}
          onPress={() => onSelect(type)}
        >
          <IconDisc
            name={getReportIcon(type).icon}
            color={getReportIcon(type).iconColor}
            size={44}
          />
          <Text variant="strong" style={{ marginTop: SPACING.xs }}>
            {t(`reports:type.${type}.name`)}
          </Text>
          <Text variant="detail" color="muted">
            {t(`reports:type.${type}.description`)}
          </Text>
        </TouchableCard>
      ))}
    </Row>
  ));
}

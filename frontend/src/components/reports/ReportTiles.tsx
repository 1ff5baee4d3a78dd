import type { ReportTypeId } from '@kinbough/core/reports/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/ui/Grid';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/theme';
import { getReportIcon } from './report-icons';

const MIN_TILE_WIDTH = 160;

interface ReportTilesProps {
  types: ReportTypeId[];
  onSelect: (type: ReportTypeId) => void;
}

export function ReportTiles({ types, onSelect }: ReportTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid minColumnWidth={MIN_TILE_WIDTH}>
      {types.map((type) => (
        <TouchableCard
          key={type}
          aria-label={t(`reports:type.${type}.name`)}
          accessibilityHint={t(`reports:type.${type}.description`)}
          style={{
            flexGrow: 1,
            gap: SPACING.xs,
            justifyContent: 'flex-start',
            paddingHorizontal: SPACING.md,
          }}
          onPress={() => onSelect(type)}
        >
          <IconDisc
            name={getReportIcon(type).icon}
            color={getReportIcon(type).iconColor}
            size={44}
          />
          <Text variant="strongLabel" style={{ marginTop: SPACING.xs }}>
            {t(`reports:type.${type}.name`)}
          </Text>
          <Text variant="detail" color="muted">
            {t(`reports:type.${type}.description`)}
          </Text>
        </TouchableCard>
      ))}
    </Grid>
  );
}

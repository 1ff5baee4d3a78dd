import { applyTemplate } from '@kinbough/core/charts/settings';
import { CHART_TEMPLATES } from '@kinbough/core/charts/style/templates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewTiles } from '../PreviewTiles';
import { useChartForm } from '../setting-fields';

export function TemplatePanel(): ReactElement {
  const { t } = useTranslation();
  const { doc, changeDoc } = useChartForm();
  return (
    <PreviewTiles
      groupLabel={t('chartEditor:panels.template')}
      minTileWidth={100}
      tiles={CHART_TEMPLATES.map(({ id }) => ({
        type: doc.type,
        templateId: id,
        title: t(`charts:template.${id}`),
        isSelected: id === doc.templateId,
        onPress: () => changeDoc((current) => applyTemplate(current, id)),
      }))}
    />
  );
}

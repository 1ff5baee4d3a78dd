import type { ChartDefinition } from '@kinbough/core/charts/chart';
import { getChartTemplate } from '@kinbough/core/charts/style/templates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTreeSettings } from '@/hooks/use-record';
import { ChoiceSetting, SwitchSetting, TextSetting, useChartForm } from '../setting-fields';

export function TextPanel({ definition }: { definition: ChartDefinition }): ReactElement {
  const { t } = useTranslation();
  const { doc } = useChartForm();
  const hasCrest = useTreeSettings().data?.crestMediaId !== undefined;
  return (
    <>
      <TextSetting name="title" placeholder={t('chartEditor:automatic')} />
      <TextSetting name="subtitle" placeholder={t('chartEditor:automatic')} />
      <ChoiceSetting
        name="fontFamily"
        values={['serif', 'sans']}
        defaultValue={getChartTemplate(doc.templateId).fontFamily}
      />
      {definition.personDisplay !== 'none' && (
        <>
          <ChoiceSetting name="textSize" values={['small', 'medium', 'large']} />
          <SwitchSetting name="usesBirthNames" />
        </>
      )}
      <SwitchSetting name="showsTitle" />
      {!definition.requiresLegend && <SwitchSetting name="showsLegend" />}
      <SwitchSetting name="showsCrest" detail={hasCrest ? undefined : t('chartEditor:noCrest')} />
    </>
  );
}

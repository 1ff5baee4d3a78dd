import type { Chart } from '@kinbough/core/charts/chart';
import { MAX_PAGE_SIDE_MM, MIN_PAGE_SIDE_MM, PAGE_SIZE_IDS } from '@kinbough/core/paper/page-sizes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { PaperNotices } from '../PaperNotices';
import { ChoiceSetting, CountSetting, useChartForm } from '../setting-fields';
import { CheckedField } from '@/components/ui/CheckedField';

const MAX_SHEETS_ACROSS = 40;

export function PagePanel({ chart }: { chart: Chart | undefined }): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  const isContinued = chart !== undefined && chart.sheets.length > 1 && !chart.paper.isTiled;
  return (
    <>
      <SelectField
        label={t('chartEditor:settings.pageSize')}
        choices={[
          { value: 'auto' as const, label: t('chartEditor:automatic') },
          ...PAGE_SIZE_IDS.map((value) => ({ value, label: t(`paper:pageSize.${value}`) })),
        ]}
        value={settings.pageSize}
        onChange={(pageSize) => setSettings({ pageSize })}
      />
      {settings.pageSize === 'custom' ? (
        <Row $align="flex-start">
          {(['customWidthMm', 'customHeightMm'] as const).map((name) => (
            <Column key={name} $fill>
              <CheckedField
                label={t(`chartEditor:settings.${name}`)}
                inputMode="numeric"
                value={String(settings[name])}
                error={t('chartEditor:page.invalidSide', {
                  min: MIN_PAGE_SIDE_MM,
                  max: MAX_PAGE_SIDE_MM,
                })}
                isValid={(text) =>
                  Number(text) >= MIN_PAGE_SIDE_MM && Number(text) <= MAX_PAGE_SIDE_MM
                }
                onValidText={(text) => setSettings({ [name]: Number(text) }, name)}
              />
            </Column>
          ))}
        </Row>
      ) : (
        <ChoiceSetting name="orientation" values={['auto', 'portrait', 'landscape']} />
      )}
      {!isContinued && <ChoiceSetting name="split" values={['auto', 'single', 'manual']} />}
      {!isContinued && settings.split === 'manual' && (
        <CountSetting name="sheetsAcross" max={MAX_SHEETS_ACROSS} />
      )}
      {chart && <PaperNotices chart={chart} />}
    </>
  );
}

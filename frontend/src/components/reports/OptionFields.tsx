import type { JsonObject } from '@kinbough/core/model/json';
import type { ReportDoc } from '@kinbough/core/model/report-doc';
import { PARAM_SPECS, type ParamName } from '@kinbough/core/reports/params';
import {
  getReportParams,
  getReportType,
  getShownParts,
  listEffectiveParams,
} from '@kinbough/core/reports/report-docs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/components/form/FieldRow';
import { PersonField } from '@/components/people/PersonField';
import { Section } from '@/components/ui/Section';
import { PartsField } from './PartsField';
import { SettingField } from './SettingField';
import { UnionField } from './UnionField';
import { YearField } from './YearField';

interface OptionFieldsProps {
  doc: ReportDoc;
  onChange: (doc: ReportDoc) => void;
}

/** The parameters of a report, and its sections or columns. */
export function OptionFields({ doc, onChange }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const type = getReportType(doc);
  const params = getReportParams(doc);
  const { personId, fromYear, toYear } = params;
  const changeParams = (changes: JsonObject): void =>
    onChange({ ...doc, params: { ...doc.params, ...changes } });
  const isRangeReversed =
    fromYear !== undefined &&
    toYear !== undefined &&
    toYear < fromYear &&
    String(toYear).length >= String(fromYear).length;

  const renderParam = (name: ParamName): ReactElement =>
    name === 'familyId' ? (
      <UnionField
        key={name}
        personId={personId ?? ''}
        familyId={params.familyId}
        onChange={(familyId) => changeParams({ familyId })}
      />
    ) : (
      <SettingField
        key={name}
        name={name}
        spec={PARAM_SPECS[name]}
        value={params[name]}
        onChange={(value) => changeParams({ [name]: value === '' ? undefined : value })}
      />
    );

  return (
    <>
      <PersonField
        label={t(`reportViewer:personRole.${type.personRole}`)}
        personId={personId}
        onChange={(id) => changeParams({ personId: id, familyId: undefined })}
        onClear={
          type.personRole === 'root' ? undefined : () => changeParams({ personId: undefined })
        }
      />
      {listEffectiveParams(doc).map(renderParam)}
      {type.hasEventFilter && (
        <>
          <FieldRow>
            <YearField
              label={t('reportViewer:setting.fromYear')}
              year={fromYear}
              onChange={(year) => changeParams({ fromYear: year })}
            />
            <YearField
              label={t('reportViewer:setting.toYear')}
              year={toYear}
              error={isRangeReversed ? t('editing:errors.yearOrder') : undefined}
              onChange={(year) => changeParams({ toYear: year })}
            />
          </FieldRow>
          {renderParam('placeText')}
        </>
      )}
      {renderParam('title')}
      <Section isForm title={t(`reportViewer:${type.partKind}`)}>
        <PartsField
          allParts={type.parts}
          shownParts={getShownParts(doc)}
          onChange={(parts) => changeParams({ parts })}
        />
      </Section>
    </>
  );
}

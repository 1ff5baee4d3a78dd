import { formatDate } from '@kinbough/core/dates/format-date';
import type { HouseholdForm } from '@kinbough/core/household/household-form';
import { ROLE_DEFINITIONS } from '@kinbough/core/household/roles';
import {
  describeLink,
  getRowLink,
  listLinkOptions,
  NO_LINK,
} from '@kinbough/core/household/row-links';
import { calculateBirthDate, parseStatedAge } from '@kinbough/core/household/stated-age';
import { SEXES } from '@kinbough/core/model/person';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/fields';
import type { ChainField } from '@/components/form/use-focus-chain';
import { PlaceField } from '@/components/places/PlaceField';
import { PickerField } from '@/components/ui/PickerField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import { RoleSheet } from './RoleSheet';

interface RowFieldsProps {
  index: number;
  chainField: ChainField;
  autoFocus: boolean;
}

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function RowFields({ index, chainField, autoFocus }: RowFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { values, setFieldValue } = useFormikContext<HouseholdForm>();
  const [isPickingRole, setIsPickingRole] = useState(false);
  const row = values.rows[index];
  const path = `rows.${index}`;
  const age = parseStatedAge(row.age);
  const birthDate = age && calculateBirthDate(age, values.date, locale);
  const linkOptions = listLinkOptions(row, values.rows);
  return (
    <>
      <FieldRow>
        <FormTextField
          {...chainField(`${path}.given`, `${path}.surname`)}
          {...NAME_INPUT_PROPS}
          label={t('intake:field.given')}
          autoFocus={autoFocus}
        />
        <FormTextField
          {...chainField(`${path}.surname`, `${path}.age`)}
          {...NAME_INPUT_PROPS}
          label={t('intake:field.surname')}
          selectTextOnFocus
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          {...chainField(`${path}.age`, `${path}.occupation`)}
          label={t('household:row.age')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          hint={birthDate && t('household:row.birthRange', { date: formatDate(birthDate, locale) })}
        />
        <FormTextField
          {...chainField(`${path}.occupation`, `${path}.birthplace`)}
          label={t('intake:field.occupation')}
        />
      </FieldRow>
      <PlaceField {...chainField(`${path}.birthplace`)} label={t('intake:field.birthPlace')} />
      {!ROLE_DEFINITIONS[row.role].sex && (
        <SegmentedControl
          label={t('intake:field.sex')}
          choices={SEXES.map((sex) => ({ value: sex, label: t(`model:sex.${sex}`) }))}
          value={row.sex}
          onChange={(sex) => void setFieldValue(`${path}.sex`, sex)}
        />
      )}
      <FieldRow>
        <PickerField
          label={t('household:row.role', { context: values.recordType })}
          valueText={t(`intake:role.${row.role}`)}
          placeholder={t('common:choose')}
          onPress={() => setIsPickingRole(true)}
        />
        {linkOptions.length > 0 && (
          <SelectField
            label={t('household:row.link')}
            choices={[
              ...linkOptions.map((link) => ({ value: link.key, label: describeLink(link, t) })),
              { value: NO_LINK, label: t('household:row.noLink') },
            ]}
            value={getRowLink(row, values.rows)?.key ?? NO_LINK}
            onChange={(key) => void setFieldValue(`${path}.linkKey`, key)}
          />
        )}
      </FieldRow>
      <RoleSheet
        recordType={values.recordType}
        value={row.role}
        isOpen={isPickingRole}
        onClose={() => setIsPickingRole(false)}
        onChange={(role) => void setFieldValue(path, { ...row, role, linkKey: undefined })}
      />
    </>
  );
}

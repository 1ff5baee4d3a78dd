import { SEARCH_TERMS_SCHEMA, type SearchTerms } from '@kinbough/core/research/search-terms';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSwitchRow, FormTextField } from '@/components/form/fields';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';

export interface RecordsQuery {
  terms: SearchTerms;
  isStrict: boolean;
}

interface SearchTermsSheetProps extends Pick<SheetControl, 'onClose'> {
  query: RecordsQuery;
  onSearch: (query: RecordsQuery) => void;
}

export function SearchTermsSheet({
  query: { terms, isStrict },
  onSearch,
  onClose,
}: SearchTermsSheetProps): ReactElement {
  const { t } = useTranslation();
  const getFieldProps = (name: keyof SearchTerms): { name: string; label: string } => ({
    name,
    label: t(`records:terms.${name}`),
  });
  return (
    <Formik
      initialValues={{
        ...terms,
        birthYear: String(terms.birthYear ?? ''),
        deathYear: String(terms.deathYear ?? ''),
        isStrict,
      }}
      validationSchema={SEARCH_TERMS_SCHEMA}
      onSubmit={(values) => {
        onSearch({
          terms: SEARCH_TERMS_SCHEMA.cast(values, { stripUnknown: true }),
          isStrict: values.isStrict,
        });
        onClose();
      }}
    >
      {({ submitForm }) => (
        <Sheet
          isOpen
          title={t('records:search.change')}
          onClose={onClose}
          footer={<Button label={t('records:search.submit')} onPress={submitForm} />}
        >
          <FormTextField {...getFieldProps('givenName')} autoCapitalize="words" />
          <FormTextField {...getFieldProps('surname')} autoCapitalize="words" />
          <FieldRow>
            <FormTextField {...getFieldProps('birthYear')} inputMode="numeric" />
            <FormTextField {...getFieldProps('deathYear')} inputMode="numeric" />
          </FieldRow>
          <FormTextField {...getFieldProps('birthPlace')} autoCapitalize="words" />
          <FormTextField {...getFieldProps('deathPlace')} autoCapitalize="words" />
          <FormSwitchRow
            name="isStrict"
            title={t('records:search.strict')}
            detail={t('records:search.strictDetail')}
          />
        </Sheet>
      )}
    </Formik>
  );
}

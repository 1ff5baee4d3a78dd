import type { PersonValues } from '@kinbough/core/editing/person-form';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenFlagField } from '@/components/form/AnnotationFields';
import { Disclosure } from '@/components/form/Disclosure';
import { FormChoiceTiles } from '@/components/form/fields';
import { Text } from '@/components/ui/Text';

/** A person's hidden flag and living override. */
export function PrivacyFields({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value: person }] = useField<PersonValues>(name);
  const summary = [
    person.hiddenFromExport && t('person:privacy.hidden'),
    person.living !== undefined &&
      t(person.living ? 'person:privacy.living' : 'person:privacy.deceased'),
  ];
  return (
    <Disclosure
      icon="lock-closed-outline"
      title={t('person:sections.privacy')}
      detail={summary.filter(Boolean).join(' · ')}
    >
      <HiddenFlagField name={name} detail={t('person:privacy.hideDetail')} />
      <FormChoiceTiles
        name={`${name}.living`}
        label={t('person:privacy.status')}
        choices={[
          { value: undefined, label: t('person:privacy.automatic') },
          { value: true, label: t('person:privacy.living') },
          { value: false, label: t('person:privacy.deceased') },
        ]}
      />
      <Text variant="detail" color="muted">
        {t('person:privacy.statusHint')}
      </Text>
    </Disclosure>
  );
}

import { SEXES } from '@kinbough/core/model/person';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinnedEventsField } from '@/components/events/EventsField';
import { FormChoiceTiles } from '@/components/form/fields';
import { SEX_ICONS } from '@/components/people/Avatar';
import { NamesField } from './NamesField';

/** A person's names, sex, birth and death. */
export function BasicPersonFields(props: ComponentProps<typeof NamesField>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NamesField {...props} />
      <FormChoiceTiles
        isLabelHidden
        name={`${props.personName}.sex`}
        label={t('person:sex')}
        choices={SEXES.map((value) => ({
          value,
          label: t(`model:sex.${value}`),
          icon: SEX_ICONS[value],
        }))}
      />
      <PinnedEventsField ownerName={props.personName} ownerKind="person" isShort={props.isShort} />
    </>
  );
}

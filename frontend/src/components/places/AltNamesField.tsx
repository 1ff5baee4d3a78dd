import type { AltNameValues } from '@kinbough/core/places/place-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NestedFields } from '@/components/form/Disclosure';
import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/fields';
import { useItemList } from '@/components/form/use-item-list';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function AltNamesField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { items, addItems, removeItem } = useItemList<AltNameValues>(name);
  return (
    <>
      <Text variant="detail" color="muted">
        {t('places:altNames.hint')}
      </Text>
      {items.map(({ id }, index) => (
        <NestedFields key={id}>
          <FormTextField
            name={`${name}.${index}.name`}
            label={t('places:altNames.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField name={`${name}.${index}.lang`} label={t('places:altNames.language')} />
          <FieldRow>
            <FormTextField
              name={`${name}.${index}.fromYear`}
              label={t('places:altNames.fromYear')}
              inputMode="numeric"
            />
            <FormTextField
              name={`${name}.${index}.toYear`}
              label={t('places:altNames.toYear')}
              inputMode="numeric"
            />
          </FieldRow>
          <Button
            variant="danger"
            isPill
            label={t('places:altNames.remove')}
            style={{ alignSelf: 'flex-start' }}
            onPress={() => removeItem(id)}
          />
        </NestedFields>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('places:altNames.add')}
        onPress={() => addItems([{ name: '' }])}
      />
    </>
  );
}

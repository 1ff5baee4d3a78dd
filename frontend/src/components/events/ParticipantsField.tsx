import { PARTICIPANT_ROLES, type Participant } from '@kinbough/core/model/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField, FormTextField } from '@/components/form/fields';
import { useItemList } from '@/components/form/use-item-list';
import { PersonField } from '@/components/people/PersonField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Card, Column, Row } from '@/components/ui/layout';

interface ParticipantsFieldProps {
  name: string;
  defaultRole: Participant['role'];
}

/** An event's witnesses and godparents: persons of the tree, or just names. */
export function ParticipantsField({ name, defaultRole }: ParticipantsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { items, updateItem, addItems, removeItem } = useItemList<Participant>(name);
  return (
    <>
      {items.map(({ id, role, personId }, index) => (
        <Card key={id}>
          <Row $align="flex-end" $gap="xs">
            <Column $fill $gap="none">
              <FormSelectField
                name={`${name}.${index}.role`}
                label={t('person:participants.role')}
                choices={PARTICIPANT_ROLES.map((value) => ({
                  value,
                  label: t(`model:participantRole.${value}`),
                }))}
              />
            </Column>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('person:participants.remove')}
              onPress={() => removeItem(id)}
            />
          </Row>
          {role === 'other' && (
            <FormTextField
              name={`${name}.${index}.customRole`}
              label={t('person:participants.customRole')}
            />
          )}
          <PersonField
            label={t('person:participants.person')}
            personId={personId}
            onChange={(pickedId) => updateItem(id, { personId: pickedId, name: undefined })}
            onClear={() => updateItem(id, { personId: undefined })}
          />
          {!personId && (
            <FormTextField
              name={`${name}.${index}.name`}
              label={t('person:participants.name')}
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('person:participants.add')}
        onPress={() => addItems([{ role: defaultRole }])}
      />
    </>
  );
}

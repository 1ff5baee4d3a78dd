import type { LinkedPerson, MediaFormValues } from '@kinbough/core/media/media-form';
import { isPicture } from '@kinbough/core/media/pictures';
import { getDisplayName } from '@kinbough/core/model/names';
import { useFormikContext } from 'formik';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Avatar } from '@/components/people/Avatar';
import { PersonPicker } from '@/components/people/PersonPicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ItemCheckbox } from '@/components/ui/ItemCheckbox';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { SPACING } from '@/theme/theme';

function LinkedPersonCard({
  personId,
  onRemove,
  children,
}: PropsWithChildren<{ personId: string; onRemove: () => void }>): ReactElement | null {
  const { t } = useLocale();
  const person = useRecord('person', personId).data;
  if (!person) return null;
  const name = getDisplayName(person, t);
  return (
    <Card $gap="none" style={{ paddingVertical: SPACING.sm, paddingRight: SPACING.sm }}>
      <Row>
        <Avatar person={person} size={40} />
        <Text variant="strong" style={{ flex: 1 }}>
          {name}
        </Text>
        <IconButton
          icon="close-circle-outline"
          color="muted"
          label={t('media:unlink', { name })}
          onPress={onRemove}
        />
      </Row>
      <Row>{children}</Row>
    </Card>
  );
}

/** The persons of the media editor. */
export function LinkedPersonsField(): ReactElement {
  const { t } = useLocale();
  const { values, setFieldValue } = useFormikContext<MediaFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const links = values.linkedPersons;
  const setLinks = (newLinks: LinkedPerson[]): void =>
    void setFieldValue('linkedPersons', newLinks);
  return (
    <Column $gap="sm">
      {links.map((link, index) => (
        <LinkedPersonCard
          key={link.personId}
          personId={link.personId}
          onRemove={() => setLinks(links.filter((other) => other !== link))}
        >
          {isPicture(values.media) && (
            <ItemCheckbox
              label={t('media:useAsPortrait')}
              value={link.isPortrait}
              onChange={(isOn) => void setFieldValue(`linkedPersons.${index}.isPortrait`, isOn)}
            />
          )}
        </LinkedPersonCard>
      ))}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('media:linkPerson')}
        onPress={() => setIsPickerOpen(true)}
      />
      <PersonPicker
        title={t('media:linkPerson')}
        isOpen={isPickerOpen}
        excludedIds={links.map(({ personId }) => personId)}
        onClose={() => setIsPickerOpen(false)}
        onPick={({ id }) => setLinks([...links, { personId: id, isPortrait: false }])}
      />
    </Column>
  );
}

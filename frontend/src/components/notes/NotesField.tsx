import type { Note } from '@kinbough/core/model/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemList } from '@/components/form/use-item-list';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ItemCheckbox } from '@/components/ui/ItemCheckbox';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { confirmAction } from '@/state/overlays';

/** Edits the `Note[]` in the Formik field `name`. */
export function NotesField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { items, addItems, updateItem, removeItem } = useItemList<Note>(name);
  const [addedId, setAddedId] = useState<string>();

  const removeNote = async ({ id, text }: Note): Promise<void> => {
    const question = {
      title: t('library:notes.removeQuestion'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    };
    if (text.trim() === '' || (await confirmAction(question))) removeItem(id);
  };

  return (
    <Column>
      {items.map((note, index) => (
        <Column key={note.id} $gap="none">
          <TextField
            multiline
            autoFocus={note.id === addedId}
            label={t('library:notes.label', { number: index + 1 })}
            value={note.text}
            onChangeText={(text) => updateItem(note.id, { text })}
          />
          <Row>
            <ItemCheckbox
              label={t('library:hideFromExports')}
              value={note.hiddenFromExport}
              onChange={(isHidden) =>
                updateItem(note.id, { hiddenFromExport: isHidden || undefined })
              }
            />
            <IconButton
              icon="trash-outline"
              size={20}
              color="danger"
              label={t('library:notes.remove', { number: index + 1 })}
              onPress={() => removeNote(note)}
            />
          </Row>
        </Column>
      ))}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('library:notes.add')}
        onPress={() => setAddedId(addItems([{ text: '' }])[0].id)}
      />
    </Column>
  );
}

import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import type { Note, UnreadNode } from '@kinbough/core/model/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { ImportedDetails } from './ImportedDetails';

interface NoteListProps {
  notes?: Note[];
  unread?: UnreadNode[];
}

/** An entry's notes and imported details. Renders nothing without any. */
export function NoteList({ notes = [], unread = [] }: NoteListProps): ReactElement | null {
  const { t } = useTranslation();
  if (notes.length === 0 && unread.length === 0) return null;
  return (
    <Column $gap="sm">
      {notes
        .filter(({ text }) => text)
        .map((note) => (
          <Card key={note.id} $gap="sm">
            <Text selectable>{note.text}</Text>
            {note.hiddenFromExport && (
              <Row>
                <Badge color="muted" label={t('library:hiddenFromExports')} />
              </Row>
            )}
          </Card>
        ))}
      <ImportedDetails unread={[...unread, ...notes.flatMap(getUnreadDetails)]} />
    </Column>
  );
}

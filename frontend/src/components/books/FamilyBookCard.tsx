import type { BookContents } from '@kinbough/core/books/book-contents';
import { createFamilyBook } from '@kinbough/core/books/family-book';
import { createRecord } from '@kinbough/core/store/changes';
import { useState, type ReactElement } from 'react';
import { PersonField } from '@/components/people/PersonField';
import { getRegionalStyle } from '@/components/reports/regional-style';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { IconDisc } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { runJob } from '@/services/run-job';
import { BookExportSheet } from './BookExportSheet';

/** Makes a ready-made book in one tap. An editor gets it in the builder, and a viewer can export it unsaved. */
export function FamilyBookCard({ homePersonId }: { homePersonId: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tree = useTree();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const navigation = useAppNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const [unsavedContents, setUnsavedContents] = useState<BookContents>();
  const personId = chosenId ?? homePersonId;
  const person = useRecord('person', personId).data;

  const makeBook = async (): Promise<void> => {
    const contents =
      person &&
      (await runJob(t('books:familyBook.making'), (job) =>
        createFamilyBook(tree, person, { locale }, job),
      ));
    if (!contents) return;
    const book = { ...contents.book, styleOverrides: getRegionalStyle() };
    if (!canEdit) return setUnsavedContents({ ...contents, book });
    const label = { textKey: 'books:created', params: { name: book.title } };
    if (await commitEdit({ label, changes: [book, ...contents.docs].map(createRecord) }))
      navigation.navigate('Book', { treeId: tree.id, bookId: book.id });
  };

  return (
    <Card>
      <FigureRow leading={<IconDisc name="book-outline" color="accent" size={52} />}>
        <Text variant="heading">{t('books:familyBook.title')}</Text>
        <Text variant="detail" color="muted">
          {t('books:familyBook.detail')}
        </Text>
      </FigureRow>
      <PersonField
        label={t('books:familyBook.person')}
        personId={personId}
        onChange={setChosenId}
      />
      <Button
        icon="sparkles-outline"
        label={t('books:familyBook.action')}
        disabled={!person}
        onPress={makeBook}
      />
      {unsavedContents && (
        <BookExportSheet
          isOpen
          contents={unsavedContents}
          onClose={() => setUnsavedContents(undefined)}
        />
      )}
    </Card>
  );
}

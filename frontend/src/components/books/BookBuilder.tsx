import { setChapters } from '@kinbough/core/books/book-edits';
import type { Book } from '@kinbough/core/model/report-doc';
import { createHeading, createParagraphs } from '@kinbough/core/reports/document';
import { getStyleId, resolveStyle } from '@kinbough/core/reports/styles';
import { deleteRecord, updateRecord } from '@kinbough/core/store/changes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftSheet } from '@/components/reports/DraftSheet';
import { StyleFields } from '@/components/reports/StyleFields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useGoBack } from '@/navigation/use-go-back';
import { confirmAction } from '@/state/overlays';
import { AddChapterSheet } from './AddChapterSheet';
import { ChapterRow, type ChapterItem } from './ChapterRow';

interface BookBuilderProps {
  book: Book;
  items: ChapterItem[];
}

/** The chapters and settings of a stored book. Every change is saved at once. */
export function BookBuilder({ book, items }: BookBuilderProps): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [openSheet, setOpenSheet] = useState<'style' | 'chapter'>();
  // A dropped row keeps its new position until the saved order has been read back.
  const [reordering, setReordering] = useState<{ before: ChapterItem[]; after: ChapterItem[] }>();
  const name = book.title;

  const saveBook = (textKey: string, changedBook: Book, initialBook = book): Promise<boolean> =>
    commitEdit({
      label: { textKey, params: { name } },
      changes: [updateRecord(initialBook, changedBook)],
    });
  const saveChapters = async (textKey: string, newItems: ChapterItem[]): Promise<void> => {
    setReordering({ before: items, after: newItems });
    if (
      !(await saveBook(
        textKey,
        setChapters(
          book,
          newItems.map(({ chapter }) => chapter),
        ),
      ))
    )
      setReordering(undefined);
  };
  const deleteBook = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('books:deleteQuestion', { name }),
      message: t('books:deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await commitEdit({
        label: { textKey: 'books:deleted', params: { name } },
        changes: [deleteRecord(book)],
      }))
    )
      goBack();
  };

  const header = (
    <>
      {canEdit && (
        <Column $gap="sm">
          <ListRow
            icon="shield-outline"
            title={t('books:titlePage.title')}
            detail={t('books:titlePage.detail')}
            onPress={() => navigation.navigate('BookEditor', { treeId, bookId: book.id })}
          />
          <ListRow
            icon="color-palette-outline"
            title={t('books:style')}
            detail={`${t(`reports:template.${getStyleId(book)}`)} · ${t(`paper:pageSize.${resolveStyle(book).pageSize}`)}`}
            onPress={() => setOpenSheet('style')}
          />
        </Column>
      )}
      <Section title={t('books:chapters')}>
        {items.length === 0 && <Text color="muted">{t('books:noChapters')}</Text>}
      </Section>
    </>
  );
  const footer = canEdit && (
    <>
      <Column>
        <Button
          variant="secondary"
          icon="add"
          label={t('books:addChapter')}
          onPress={() => setOpenSheet('chapter')}
        />
        <Text variant="detail" color="muted" align="center">
          {t('books:automaticParts')}
        </Text>
      </Column>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('books:delete')}
        onPress={deleteBook}
      />
    </>
  );
  const sampleBlocks = [
    createHeading(t('reports:book.preface')),
    ...createParagraphs(t('books:sampleText')),
  ];

  return (
    <>
      <ReorderableList
        items={reordering?.before === items ? reordering.after : items}
        getLabel={({ title }) => title}
        onReorder={(newItems) => saveChapters('books:reordered', newItems)}
        header={header}
        footer={footer}
        renderItem={(item, controls) => (
          <ChapterRow
            bookId={book.id}
            item={item}
            controls={controls}
            onRemove={() =>
              saveChapters(
                'books:chapterRemoved',
                items.filter(({ id }) => id !== item.id),
              )
            }
          />
        )}
      />
      <AddChapterSheet
        book={book}
        isOpen={openSheet === 'chapter'}
        onClose={() => setOpenSheet(undefined)}
      />
      <DraftSheet
        title={t('books:style')}
        isOpen={openSheet === 'style'}
        onClose={() => setOpenSheet(undefined)}
        value={book}
        onApply={(changedBook, initialBook) => saveBook('books:changed', changedBook, initialBook)}
      >
        {(draft, setDraft) => (
          <>
            <StyleFields
              value={draft}
              onChange={setDraft}
              previewDocument={{
                title: name,
                subtitle: book.subtitle ?? '',
                selection: '',
                blocks: sampleBlocks,
              }}
            />
            <SwitchRow
              title={t('books:doubleSided')}
              detail={t('books:doubleSidedHint')}
              value={draft.isDoubleSided ?? false}
              onChange={(isOn) => setDraft({ ...draft, isDoubleSided: isOn || undefined })}
            />
          </>
        )}
      </DraftSheet>
    </>
  );
}

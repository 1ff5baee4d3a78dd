import type { ChapterDoc } from '@kinbough/core/books/book-contents';
import type { BookChapter } from '@kinbough/core/model/report-doc';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { getReportIcon } from '@/components/reports/report-icons';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { ReorderControls } from '@/components/ui/ReorderableList';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

export interface ChapterItem {
  id: string;
  chapter: BookChapter;
  doc?: ChapterDoc;
  title: string;
}

interface ChapterRowProps {
  bookId: string;
  item: ChapterItem;
  controls: ReorderControls;
  onRemove: () => void;
}

function getChapterIcon({ chapter, doc }: ChapterItem): Pick<ListRowProps, 'icon' | 'iconColor'> {
  if (chapter.kind === 'text') return { icon: 'create-outline' };
  if (!doc) return { icon: 'alert-circle-outline', iconColor: 'danger' };
  return doc.kind === 'report'
    ? getReportIcon(doc.type)
    : { icon: 'git-network-outline', iconColor: 'teal' };
}

export function ChapterRow({ bookId, item, controls, onRemove }: ChapterRowProps): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { chapter, doc, title } = item;
  const { handle, moveUp, moveDown } = controls;
  const isText = chapter.kind === 'text';

  const openDoc = (): void => {
    if (doc?.kind === 'report') navigation.navigate('Report', { treeId, reportId: doc.id });
    if (doc?.kind === 'chart') navigation.navigate('ChartEditor', { treeId, chartId: doc.id });
  };

  return (
    <Row $gap="xs">
      <Column $fill>
        <ListRow
          {...getChapterIcon(item)}
          title={title}
          detail={t(isText || doc ? `books:kind.${chapter.kind}` : 'books:docMissing')}
          trailing={canEdit ? <Icon name="ellipsis-horizontal" size={20} color="muted" /> : null}
          disabled={!canEdit && !doc}
          onPress={canEdit ? () => setIsMenuOpen(true) : openDoc}
        />
      </Column>
      {canEdit && handle}
      <ActionSheet
        title={title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          doc !== undefined && {
            title: t(`books:open.${doc.kind}`),
            icon: 'open-outline',
            onSelect: openDoc,
          },
          {
            title: t(isText ? 'books:editText' : 'books:renameChapter'),
            icon: 'create-outline',
            onSelect: () =>
              navigation.navigate('ChapterEditor', { treeId, bookId, chapterId: chapter.id }),
          },
          moveUp !== undefined && { title: t('common:moveUp'), icon: 'arrow-up', onSelect: moveUp },
          moveDown !== undefined && {
            title: t('common:moveDown'),
            icon: 'arrow-down',
            onSelect: moveDown,
          },
          {
            title: t('books:removeChapter'),
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: onRemove,
          },
        ]}
      />
    </Row>
  );
}

import type { BookContents } from '@kinbough/core/books/book-contents';
import { exportBook } from '@kinbough/core/books/export-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { useExportFile } from '@/components/reports/use-export-file';
import { ExportPrivacy } from '@/components/transfer/ExportPrivacy';
import { useExportPrivacy } from '@/components/transfer/use-export-privacy';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/state/settings';

export function BookExportSheet({
  contents,
  isOpen,
  onClose,
}: SheetControl & { contents: BookContents }): ReactElement {
  const { t } = useTranslation();
  const privacy = useExportPrivacy();
  const exportFile = useExportFile();
  const authorName = useSettings((settings) => settings.authorName);

  const startExport = async (): Promise<void> => {
    const isDone = await exportFile({
      format: 'pdf',
      options: privacy.options,
      getName: (tree) => tree.blankNames(contents.book.title),
      writeFile: (tree, environment, sink, job) =>
        exportBook(tree, contents, { ...environment, authorName }, sink, job),
    });
    if (isDone) onClose();
  };

  return (
    <Sheet
      title={contents.book.title}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('reportViewer:exportAs', { format: 'PDF' })}
          onPress={startExport}
        />
      }
    >
      <Text color="secondary">{t('books:exportHint')}</Text>
      <ExportPrivacy privacy={privacy} />
    </Sheet>
  );
}

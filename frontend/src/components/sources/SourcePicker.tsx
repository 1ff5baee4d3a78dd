import type { Source } from '@kinbough/core/model/source';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecords } from '@/components/form/use-new-records';
import { RecordPicker } from '@/components/overlays/RecordPicker';
import type { SheetControl } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { useTree } from '@/hooks/use-tree';
import { SourceRow } from './SourceRow';

/** Picks a source of the tree or of the form, or adds one to the form's `newRecords`. */
export function SourcePicker({
  onPick,
  ...sheet
}: SheetControl & { onPick: (sourceId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { ids } = useTree();
  const { newRecords, putNewRecords } = useNewRecords();

  const pickSource = (sourceId: string): void => {
    sheet.onClose();
    onPick(sourceId);
  };
  const addSource = (title: string): void => {
    const id = ids.createUuid();
    putNewRecords([{ kind: 'source', id, title: title || undefined }]);
    pickSource(id);
  };
  const renderRow = (source: Source): ReactElement => (
    <SourceRow
      key={source.id}
      source={source}
      trailing={null}
      onPress={() => pickSource(source.id)}
    />
  );

  return (
    <RecordPicker
      {...sheet}
      kind="source"
      title={t('library:citations.chooseSource')}
      renderRow={renderRow}
      renderHeader={(search) => (
        <Column $gap="sm">
          <Button
            variant="secondary"
            icon="add"
            label={t('library:sources.new')}
            onPress={() => addSource(search.trim())}
          />
          {newRecords.filter((record) => record.kind === 'source').map(renderRow)}
        </Column>
      )}
    />
  );
}

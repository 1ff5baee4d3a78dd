import { createCenteredRect, getCenter } from '@kinbough/core/charts/draw/paths';
import { addItem } from '@kinbough/core/charts/edit-chart';
import { getItemPlacement } from '@kinbough/core/charts/poster/items';
import type { ChartItem } from '@kinbough/core/model/chart-doc';
import type { Media } from '@kinbough/core/model/media';
import type { Rect } from '@kinbough/core/paper/scene';
import { createRecord } from '@kinbough/core/store/changes';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { CanvasHandle } from '@/components/canvas/ZoomableCanvas';
import { AddMediaSheet } from '@/components/media/AddMediaSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { showError } from '@/services/errors';
import { useChartForm } from '../setting-fields';

interface InsertPanelProps {
  poster: Rect;
  canvasRef: RefObject<CanvasHandle | null>;
  onSelect: (itemId: string) => void;
}

/** The width of a new item, as a fraction of what is in view. */
const INITIAL_WIDTH = 0.18;

export function InsertPanel({ poster, canvasRef, onSelect }: InsertPanelProps): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const canEdit = useCanEdit();
  const { doc, changeDoc } = useChartForm();
  const [isPicking, setIsPicking] = useState(false);

  const insertItem = (content: Pick<ChartItem, 'text' | 'mediaId' | 'localFileKey'>): void => {
    const view = canvasRef.current?.getVisibleRect() ?? poster;
    const bounds = createCenteredRect(
      getCenter(view),
      Math.min(view.width, poster.width) * INITIAL_WIDTH,
    );
    const item = { id: tree.ids.createItemId(), ...content, ...getItemPlacement(bounds, poster) };
    changeDoc((current) => addItem(current, item));
    onSelect(item.id);
  };
  const insertNewPicture = async (media: Media): Promise<void> => {
    if (canEdit)
      await tree.commitEdit({
        label: { textKey: 'charts:edits.pictureAdded' },
        changes: [createRecord(media)],
      });
    insertItem(canEdit ? { mediaId: media.id } : { localFileKey: media.fileKey });
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="text-outline"
        label={t('chartEditor:insert.text')}
        onPress={() => insertItem({ text: t('chartEditor:insert.initialText') })}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('chartEditor:insert.picture')}
        onPress={() => setIsPicking(true)}
      />
      {doc.items?.map(({ id, text }) => (
        <ListRow
          key={id}
          icon={text === undefined ? 'image-outline' : 'text-outline'}
          title={
            text === undefined
              ? t('chartEditor:insert.pictureItem')
              : text.split('\n')[0] || t('chartEditor:insert.textItem')
          }
          onPress={() => onSelect(id)}
        />
      ))}
      <AddMediaSheet
        isPictureOnly
        title={t('chartEditor:insert.picture')}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onAdd={([media]) => insertNewPicture(media).catch(showError)}
        onPickExisting={({ id }) => insertItem({ mediaId: id })}
      />
    </>
  );
}

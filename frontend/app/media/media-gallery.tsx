import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MeasuredView } from '@/components/canvas/MeasuredView';
import { AddMediaSheet } from '@/components/media/AddMediaSheet';
import { MediaTile } from '@/components/media/MediaTile';
import { RecordList, RecordListScreen } from '@/components/records/RecordList';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { createAddMediaEdit } from '@/services/stage-media';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/theme';

const PREFERRED_TILE_SIZE = 140;

function Grid({ width, onAdd }: { width: number; onAdd: () => void }): ReactElement {
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter;
  const preferredSize = PREFERRED_TILE_SIZE * useWindowDimensions().fontScale;
  const minColumnCount = useIsTextLarge() ? 2 : 3;
  const columnCount = Math.max(minColumnCount, Math.floor(contentWidth / preferredSize));
  const tileSize = Math.floor((contentWidth - (columnCount - 1) * SPACING.sm) / columnCount);
  return (
    <RecordList
      // A FlatList cannot change its number of columns.
      key={columnCount}
      kind="media"
      emptyIcon="images-outline"
      numColumns={columnCount}
      columnWrapperStyle={{ gap: SPACING.sm }}
      renderItem={({ item }) => <MediaTile media={item} size={tileSize} />}
      onAdd={onAdd}
    />
  );
}

export function MediaGalleryScreen(): ReactElement {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <RecordListScreen kind="media">
      <MeasuredView>
        {({ width }) => <Grid width={width} onAdd={() => setIsSheetOpen(true)} />}
      </MeasuredView>
      <AddMediaSheet
        multiple
        title={t('media:add')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdd={(records) => commitEdit(createAddMediaEdit(records))}
      />
    </RecordListScreen>
  );
}

import type { MediaLink } from '@kinbough/core/model/entry';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/layout';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { MediaTile } from './MediaTile';

const TILE_SIZE = 96;

/** The pictures and documents of an entry. Renders nothing without any. */
export function MediaStrip({ links = [] }: { links?: MediaLink[] }): ReactElement | null {
  const mediaIds = [...new Set(links.map(({ mediaId }) => mediaId))];
  const mediaById = useTreeQuery(['linkedMedia', mediaIds], (tree) =>
    tree.getRecords('media', mediaIds),
  ).data;
  if (!mediaById?.size) return null;
  return (
    <Row $wrap $align="flex-start">
      {mediaIds
        .flatMap((id) => mediaById.get(id) ?? [])
        .map((media) => (
          <MediaTile key={media.id} media={media} size={TILE_SIZE} />
        ))}
    </Row>
  );
}

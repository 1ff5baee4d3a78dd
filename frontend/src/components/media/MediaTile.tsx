import { getMediaTitle } from '@kinbough/core/media/media-names';
import type { Media } from '@kinbough/core/model/media';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';
import { Thumbnail } from './Thumbnail';

/** A thumbnail with its caption, which opens the media's page. */
export function MediaTile({ media, size }: { media: Media; size: number }): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  return (
    <Touchable
      style={{ width: size, gap: SPACING.xs, justifyContent: 'flex-start' }}
      onPress={() => navigation.push('Media', { treeId, mediaId: media.id })}
    >
      <Thumbnail media={media} size={size} />
      <Text variant="detail" color="secondary" numberOfLines={2}>
        {getMediaTitle(media, t)}
      </Text>
    </Touchable>
  );
}

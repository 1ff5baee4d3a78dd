import { getMediaTitle } from '@kinbough/core/media/media-names';
import type { ReactElement } from 'react';
import { MediaDetails } from '@/components/media/MediaDetails';
import { RecordPage, useReferrerPages } from '@/components/records/RecordPage';
import { useLocale } from '@/hooks/use-locale';
import type { ScreenProps } from '@/navigation/routes';

export function MediaScreen({ navigation, route }: ScreenProps<'Media'>): ReactElement {
  const { t } = useLocale();
  const { treeId, mediaId } = route.params;
  const referrers = useReferrerPages(mediaId);
  return (
    <RecordPage
      kind="media"
      id={mediaId}
      referrers={referrers}
      getName={(media) => getMediaTitle(media, t)}
      renderDetails={(media) => <MediaDetails media={media} />}
      onEdit={() => navigation.navigate('MediaEditor', { treeId, mediaId })}
    />
  );
}

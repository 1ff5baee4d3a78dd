import { getMediaTitle } from '@kinbough/core/media/media-names';
import type { ReactElement } from 'react';
import { PictureViewer } from '@/components/media/PictureViewer';
import { useMediaUri } from '@/components/media/use-media-uri';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import type { ScreenProps } from '@/navigation/routes';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useLocale();
  const mediaQuery = useRecord('media', route.params.mediaId);
  const uriQuery = useMediaUri(mediaQuery.data?.fileKey, 'original');
  const title = mediaQuery.data ? getMediaTitle(mediaQuery.data, t) : t('model:kind.media');
  return (
    <Screen title={title} helpKey="media:viewerHelp">
      <QueryContent query={mediaQuery}>
        {() =>
          uriQuery.data === null ? (
            <EmptyState
              icon="image-outline"
              title={t('media:cannotShow')}
              message={t('media:errors.unavailable')}
            />
          ) : (
            <QueryContent query={uriQuery}>
              {(uri) => <PictureViewer uri={uri} label={title} />}
            </QueryContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}

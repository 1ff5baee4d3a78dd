import { isPicture } from '@kinbough/core/media/pictures';
import type { Media, MediaKind } from '@kinbough/core/model/media';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADII } from '@/theme/theme';
import { useMediaUri } from './use-media-uri';

export const MEDIA_ICONS: Record<MediaKind, IconName> = {
  photo: 'image-outline',
  document: 'document-text-outline',
  crest: 'shield-outline',
};

const Frame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => ($size > 64 ? RADII.md : RADII.sm)}px;
  background-color: ${({ theme }) => theme.colors.border};
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

/** A square preview, or an icon for a document or a picture whose content is not available. */
export function Thumbnail({ media, size }: { media?: Media; size: number }): ReactElement {
  const uri = useMediaUri(media && isPicture(media) ? media.fileKey : undefined, 'thumbnail').data;
  const mediaKind = media?.mediaKind ?? 'photo';
  return (
    <Frame aria-hidden $size={size}>
      {uri ? (
        <Image
          source={{ uri }}
          contentFit={mediaKind === 'crest' ? 'contain' : 'cover'}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={MEDIA_ICONS[mediaKind]} size={Math.min(size / 2, 40)} color="secondary" />
      )}
    </Frame>
  );
}

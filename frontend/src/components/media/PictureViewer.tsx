import { Image, useImage, type ImageRef } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Camera } from '@/components/canvas/camera';
import { ZoomableCanvas } from '@/components/canvas/ZoomableCanvas';
import { LoadingState } from '@/components/screen/QueryContent';
import { EmptyState } from '@/components/ui/EmptyState';

/** Android refuses to draw a bitmap of more than about 100 MB. */
const MAX_DECODED_SIZE = 4096;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});

function PictureLayer({
  image,
  camera,
}: {
  image: ImageRef;
  camera: SharedValue<Camera>;
}): ReactElement {
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.layer, cameraStyle]}>
      <Image source={image} style={{ width: image.width, height: image.height }} />
    </Animated.View>
  );
}

/** Shows a picture with pan and zoom. */
export function PictureViewer({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const image = useImage(uri, {
    maxWidth: MAX_DECODED_SIZE,
    maxHeight: MAX_DECODED_SIZE,
    onError: () => setHasFailed(true),
  });
  if (hasFailed)
    return (
      <EmptyState
        icon="image-outline"
        title={t('media:cannotShow')}
        message={t('media:errors.undecodable')}
      />
    );
  if (!image) return <LoadingState />;
  return (
    <ZoomableCanvas
      fillsView
      label={label}
      bounds={{ x: 0, y: 0, width: image.width, height: image.height }}
      renderContent={() => null}
      renderOverlay={(camera) => <PictureLayer image={image} camera={camera} />}
    />
  );
}

import type { Scene } from '@kinbough/core/paper/scene';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { usePaperFonts } from '@/hooks/use-paper-fonts';
import { SceneShapes } from './SceneShapes';

interface SceneViewProps {
  scene: Scene;
  width: number;
  /** Describes the picture to screen readers, which skip it when there is no label. */
  label?: string;
}

/** Shows a whole scene at `width`, keeping its proportions. */
export function SceneView({ scene, width, label }: SceneViewProps): ReactElement {
  const areFontsReady = usePaperFonts();
  const size = { width, height: (width * scene.height) / scene.width };
  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={{ ...size, backgroundColor: scene.background, pointerEvents: 'none' }}
    >
      {areFontsReady && (
        <Svg {...size} viewBox={`0 0 ${scene.width} ${scene.height}`}>
          <SceneShapes shapes={scene.shapes} />
        </Svg>
      )}
    </View>
  );
}

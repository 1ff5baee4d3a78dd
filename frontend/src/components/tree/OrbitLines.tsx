import type { LayeredTree, Point3d } from '@kinbough/core/explorer/layout-layers';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { CONNECTOR_STROKES } from './connector-strokes';
import { projectPoint, type Framing, type Orbit } from './orbit';

interface OrbitProps {
  orbit: SharedValue<Orbit>;
  framing: Framing;
}

const RING_SEGMENTS = 48;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function buildRing({ y, radius }: LayeredTree['layers'][number]): Point3d[] {
  return times(RING_SEGMENTS + 1, (index) => {
    const angle = (index / RING_SEGMENTS) * 2 * Math.PI;
    return { x: radius * Math.sin(angle), y, z: radius * Math.cos(angle) };
  });
}

function ProjectedPath({
  polylines,
  orbit,
  framing,
  ...pathProps
}: OrbitProps & PathProps & { polylines: Point3d[][] }): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const currentOrbit = orbit.get();
    let d = '';
    for (const polyline of polylines) {
      for (let index = 0; index < polyline.length; index++) {
        const { x, y } = projectPoint(polyline[index], currentOrbit, framing);
        d += `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
      }
    }
    return { d };
  });
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}

/** The generation discs and family lines of the 3D tree. */
export function OrbitLines({
  layeredTree,
  ...orbitProps
}: OrbitProps & { layeredTree: LayeredTree }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={orbitProps.framing.width} height={orbitProps.framing.height}>
      <ProjectedPath
        {...orbitProps}
        polylines={layeredTree.layers.map(buildRing)}
        fill={colors.gold}
        fillOpacity={0.08}
        stroke={colors.gold}
        strokeOpacity={0.45}
      />
      {CONNECTOR_STROKES.map(({ kind, color, dashes }) => (
        <ProjectedPath
          key={kind}
          {...orbitProps}
          polylines={layeredTree.links
            .filter((link) => link.kind === kind)
            .map(({ from, to }) => [from, to])}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeDasharray={dashes}
        />
      ))}
    </Svg>
  );
}

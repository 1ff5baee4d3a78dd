import { layOutLayers } from '@kinbough/core/explorer/layout-layers';
import type { Neighborhood } from '@kinbough/core/explorer/neighborhood';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { Point, Size } from '@/components/canvas/camera';
import { MeasuredView } from '@/components/canvas/MeasuredView';
import { useWheelZoom } from '@/components/canvas/use-wheel-zoom';
import { ZoomPill } from '@/components/canvas/ZoomPill';
import { CardTarget } from './CardTarget';
import { findPersonAt } from './find-person-at';
import {
  getFraming,
  INITIAL_ORBIT,
  projectPoint,
  rotateOrbit,
  zoomOrbit,
  type Orbit,
} from './orbit';
import { OrbitLines } from './OrbitLines';
import { OrbitNode } from './OrbitNode';

interface OrbitTreeProps {
  label: string;
  neighborhood: Neighborhood;
  onFocus: (personId: string) => void;
  onOpen: (personId: string) => void;
}

function SizedOrbitTree({
  view,
  label,
  neighborhood,
  onFocus,
  onOpen,
}: OrbitTreeProps & { view: Size }): ReactElement {
  const layeredTree = useMemo(() => layOutLayers(neighborhood), [neighborhood]);
  const framing = useMemo(() => getFraming(layeredTree, view), [layeredTree, view]);
  const orbit = useSharedValue(INITIAL_ORBIT);
  const surfaceRef = useRef<View>(null);
  useWheelZoom(surfaceRef, (factor) => orbit.set(zoomOrbit(orbit.get(), factor)));

  const glideTo = ({ yaw, pitch, zoom }: Orbit): void =>
    orbit.set(withTiming({ yaw, pitch, zoom }));
  const selectPerson = (point: Point, onSelect: (personId: string) => void): void => {
    const nodes = layeredTree.nodes.map((node) => ({
      personId: node.personId,
      ...projectPoint(node, orbit.get(), framing),
    }));
    const personId = findPersonAt(nodes, point);
    if (personId) onSelect(personId);
  };
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => orbit.set(rotateOrbit(orbit.get(), changeX, changeY))),
      Gesture.Pinch().onChange(({ scaleChange }) => orbit.set(zoomOrbit(orbit.get(), scaleChange))),
    ),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart((event) => selectPerson(event, onOpen)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((event) => selectPerson(event, onFocus)),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          role="group"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <OrbitLines layeredTree={layeredTree} orbit={orbit} framing={framing} />
          {layeredTree.nodes.map((node) => {
            const person = neighborhood.persons.get(node.personId);
            const isFocus = node.personId === neighborhood.focusId;
            return (
              person && (
                <OrbitNode
                  key={person.id}
                  person={person}
                  point={node}
                  isFocus={isFocus}
                  orbit={orbit}
                  framing={framing}
                >
                  <CardTarget
                    person={person}
                    neighborhood={neighborhood}
                    style={StyleSheet.absoluteFill}
                    onActivate={() => (isFocus ? onOpen(person.id) : onFocus(person.id))}
                  />
                </OrbitNode>
              )
            );
          })}
        </View>
      </GestureDetector>
      <ZoomPill
        onZoom={(factor) => glideTo(zoomOrbit(orbit.get(), factor))}
        onFit={() => glideTo(INITIAL_ORBIT)}
      />
    </>
  );
}

/** The 3D view: generations as discs in perspective, which the user rotates and zooms. */
export function OrbitTree(props: OrbitTreeProps): ReactElement {
  return <MeasuredView>{(view) => <SizedOrbitTree {...props} view={view} />}</MeasuredView>;
}

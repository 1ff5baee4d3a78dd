import type { TreeCard } from '@kinbough/core/explorer/card-block';
import type { Neighborhood } from '@kinbough/core/explorer/neighborhood';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import type { Camera, Point } from '@/components/canvas/camera';
import { useCameraStyle } from '@/components/canvas/use-camera';
import { CardTarget } from './CardTarget';

interface FlatTreeTargetsProps {
  cards: TreeCard[];
  neighborhood: Neighborhood;
  /** The canvas position that the coordinates of `cards` are relative to. */
  origin: Point;
  camera: SharedValue<Camera>;
  onKeyboardFocus: (card: TreeCard) => void;
  onActivate: (card: TreeCard) => void;
}

const styles = StyleSheet.create({
  layer: { transformOrigin: 'left top', pointerEvents: 'none' },
});

/** Returns one card per person: the focus person, then each generation from left to right, nearest first. */
function listCardsInReadingOrder(cards: TreeCard[], focusId: string): TreeCard[] {
  const sortedCards = sortBy(cards, [
    ({ personId }) => personId !== focusId,
    ({ generation }) => Math.abs(generation),
    'generation',
    'x',
  ]);
  return uniqBy(sortedCards, 'personId');
}

/** A layer over the drawn tree that follows `camera` and holds a `CardTarget` for each person. */
export function FlatTreeTargets({
  cards,
  neighborhood,
  origin,
  camera,
  onKeyboardFocus,
  onActivate,
}: FlatTreeTargetsProps): ReactElement {
  const cameraStyle = useCameraStyle(camera);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, cameraStyle]}>
      {listCardsInReadingOrder(cards, neighborhood.focusId).map((card) => {
        const { personId, x, y, width, height } = card;
        const person = neighborhood.persons.get(personId);
        return (
          person && (
            <CardTarget
              key={personId}
              person={person}
              neighborhood={neighborhood}
              style={{ left: origin.x + x, top: origin.y + y, width, height }}
              onFocus={() => onKeyboardFocus(card)}
              onActivate={() => onActivate(card)}
            />
          )
        );
      })}
    </Animated.View>
  );
}

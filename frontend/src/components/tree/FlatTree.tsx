import type { TreeCard } from '@kinbough/core/explorer/card-block';
import { buildConnectors } from '@kinbough/core/explorer/connectors';
import { layOutTree } from '@kinbough/core/explorer/layout-tree';
import { containsPoint, getBoundingRect, intersectsRect } from '@kinbough/core/paper/geometry';
import type { Rect } from '@kinbough/core/paper/scene';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Point } from '@/components/canvas/camera';
import { ZoomableCanvas, type CanvasHandle } from '@/components/canvas/ZoomableCanvas';
import { useMediaUris } from '@/components/media/use-media-uri';
import { useLocale } from '@/hooks/use-locale';
import { CONNECTOR_STROKES } from './connector-strokes';
import { FlatTreeTargets } from './FlatTreeTargets';
import { ADD_BADGE_TARGET, FocusMarker } from './FocusMarker';
import { TreeCardDefinitions, TreeCardShape } from './TreeCardShape';
import type { PicturedNeighborhood } from './use-neighborhood';

interface FlatTreeProps {
  label: string;
  neighborhood: PicturedNeighborhood;
  onFocus: (personId: string) => void;
  onOpen: (personId: string) => void;
  /** Absent for viewers. */
  onAddRelative?: () => void;
}

function moveRect({ x, y, width, height }: Rect, offset: Point): Rect {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

/**
 * Returns where on the canvas the focus card stands. A tapped card keeps its position when its
 * own layout arrives, so the camera can glide to it instead of jumping.
 */
function useFocusOrigin(focusId: string): [Point, (card: TreeCard) => void] {
  const [lastTap, setLastTap] = useState({
    personId: focusId,
    origin: { x: 0, y: 0 },
    previousOrigin: { x: 0, y: 0 },
  });
  const origin = lastTap.personId === focusId ? lastTap.origin : lastTap.previousOrigin;
  return [
    origin,
    (card) =>
      setLastTap({
        personId: card.personId,
        origin: moveRect(card, origin),
        previousOrigin: origin,
      }),
  ];
}

export function FlatTree({
  label,
  neighborhood,
  onFocus,
  onOpen,
  onAddRelative,
}: FlatTreeProps): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const { graph, persons, portraitKeys, focusId } = neighborhood;
  const layout = useMemo(() => layOutTree(neighborhood), [neighborhood]);
  const connectors = useMemo(() => buildConnectors(graph, layout.unions), [graph, layout]);
  const portraitUris = useMediaUris([...portraitKeys.values()]);
  const [origin, anchorCard] = useFocusOrigin(focusId);
  const canvasRef = useRef<CanvasHandle>(null);
  const focusRect = moveRect(layout.focus, origin);

  const centerOnFocus = useEffectEvent(() => canvasRef.current?.centerOn(focusRect));
  useEffect(() => centerOnFocus(), [focusId]);

  const findCard = (point: Point): TreeCard | undefined =>
    layout.cards.find((card) => containsPoint(moveRect(card, origin), point));

  const focusCard = (card: TreeCard): void => {
    anchorCard(card);
    onFocus(card.personId);
  };

  const handleTap = (point: Point): void => {
    const card = findCard(point);
    if (onAddRelative && containsPoint(moveRect(ADD_BADGE_TARGET, origin), point)) {
      onAddRelative();
    } else if (card?.personId === focusId) {
      canvasRef.current?.centerOn(focusRect);
    } else if (card) {
      focusCard(card);
    }
  };

  const handleLongPress = (point: Point): void => {
    const card = findCard(point);
    if (!card) return;
    void selectionAsync();
    onOpen(card.personId);
  };

  const renderCard = (card: TreeCard, index: number, viewport: Rect): ReactElement | null => {
    const person = persons.get(card.personId);
    if (!person || !intersectsRect(moveRect(card, origin), viewport)) return null;
    return (
      <TreeCardShape
        key={index}
        card={card}
        person={person}
        graph={graph}
        locale={locale}
        portraitUri={portraitUris.get(portraitKeys.get(person.id) ?? '')}
      />
    );
  };

  return (
    <ZoomableCanvas
      ref={canvasRef}
      label={label}
      bounds={moveRect(getBoundingRect(layout.cards), origin)}
      focus={focusRect}
      focusScale={0.85}
      onTap={handleTap}
      onLongPress={handleLongPress}
      renderOverlay={(camera) => (
        <FlatTreeTargets
          cards={layout.cards}
          neighborhood={neighborhood}
          origin={origin}
          camera={camera}
          onKeyboardFocus={(card) => canvasRef.current?.centerOn(moveRect(card, origin))}
          onActivate={(card) => (card.personId === focusId ? onOpen(focusId) : focusCard(card))}
        />
      )}
      renderContent={(viewport) => (
        <G transform={`translate(${origin.x} ${origin.y})`}>
          <TreeCardDefinitions />
          {CONNECTOR_STROKES.map(({ kind, color, dashes }) => (
            <Path
              key={kind}
              d={connectors[kind]}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={dashes}
              strokeLinecap={dashes ? 'butt' : 'round'}
            />
          ))}
          {layout.cards.map((card, index) => renderCard(card, index, viewport))}
          <FocusMarker canEdit={onAddRelative !== undefined} />
        </G>
      )}
    />
  );
}

import sortBy from 'lodash/sortBy';
import type { TreeGraph } from '../graph/tree-graph';
import { getRelationToParent } from '../model/family';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  getCenterX,
  PARTNER_GAP,
  type CardUnion,
  type TreeCard,
} from './card-block';

export type ConnectorKind = 'partners' | 'birth' | 'nonBirth';

/** SVG path data for each kind of line. */
export type Connectors = Record<ConnectorKind, string>;

const BRIDGE_HEIGHT = 18;
const BRIDGE_INSET = 24;
const LANE_COUNT = 5;
const LANE_PITCH = 8;
const FIRST_LANE_HEIGHT = 28;

export function getChildConnectorKind(
  graph: TreeGraph,
  union: CardUnion,
  child: TreeCard,
): ConnectorKind {
  const family = graph.families.get(union.familyId);
  const link = family?.children.find(({ childId }) => childId === child.personId);
  if (!family || !link) return 'birth';
  return union.partners.every(
    ({ personId }) => getRelationToParent(family, link, personId) === 'birth',
  )
    ? 'birth'
    : 'nonBirth';
}

function areAdjacent([first, second]: TreeCard[]): boolean {
  return second !== undefined && Math.abs(first.x - second.x) < CARD_WIDTH + PARTNER_GAP + 1;
}

/** Joins neighbours directly, and reaches a partner further away over the cards between them. */
function buildPartnerPath({ partners }: CardUnion): string {
  if (partners.length < 2) return '';
  const [left, right] = sortBy(partners, 'x');
  if (areAdjacent(partners))
    return `M${left.x + CARD_WIDTH} ${left.y + CARD_HEIGHT / 2}H${right.x}`;
  return `M${left.x + CARD_WIDTH - BRIDGE_INSET} ${left.y}v${-BRIDGE_HEIGHT}H${right.x + BRIDGE_INSET}V${right.y}`;
}

/** Returns the path from the parents down to the height `laneY`, where it branches to the children. */
function buildDropPath(
  { partners, children }: CardUnion,
  laneY: number,
): { path: string; x: number } {
  const lastPartner = partners.at(-1);
  if (!lastPartner) return { path: '', x: getCenterX(children) };
  const isCouple = areAdjacent(partners);
  const x = getCenterX(isCouple ? partners : [lastPartner]);
  return {
    path: `M${x} ${lastPartner.y + (isCouple ? CARD_HEIGHT / 2 : CARD_HEIGHT)}V${laneY}`,
    x,
  };
}

export function buildConnectors(graph: TreeGraph, unions: CardUnion[]): Connectors {
  const connectors: Connectors = { partners: '', birth: '', nonBirth: '' };
  for (const union of unions) {
    connectors.partners += buildPartnerPath(union);
    if (union.children.length === 0) continue;
    const laneY = union.children[0].y - FIRST_LANE_HEIGHT - (union.lane % LANE_COUNT) * LANE_PITCH;
    const drop = buildDropPath(union, laneY);
    for (const kind of ['birth', 'nonBirth'] as const) {
      const children = union.children.filter(
        (child) => getChildConnectorKind(graph, union, child) === kind,
      );
      if (children.length === 0) continue;
      const centers = children.map((child) => getCenterX([child]));
      connectors[kind] +=
        `${drop.path}M${Math.min(drop.x, ...centers)} ${laneY}H${Math.max(drop.x, ...centers)}`;
      connectors[kind] += centers.map((x) => `M${x} ${laneY}V${children[0].y}`).join('');
    }
  }
  return connectors;
}

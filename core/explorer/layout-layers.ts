import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type { TreeCard } from './card-block';
import { getChildConnectorKind, type ConnectorKind } from './connectors';
import { layOutTree } from './layout-tree';
import type { Neighborhood } from './neighborhood';

const MIN_LAYER_PITCH = 150;
/** Wide rings stand further apart, so that they do not hide each other when tilted. */
const PITCH_PER_RADIUS = 0.8;
const MIN_RADIUS = 90;
const MIN_FOCUS_RADIUS = 135;
const RADIUS_PER_NODE = 13;

/** The vertical axis is y, growing downward. Positive z is toward the viewer. */
export interface Point3d {
  x: number;
  y: number;
  z: number;
}

/** The 3D tree: one ring of persons per generation, with the focus person on the axis. */
export interface LayeredTree {
  layers: { y: number; radius: number }[];
  nodes: (Point3d & { personId: string })[];
  links: { from: Point3d; to: Point3d; kind: ConnectorKind }[];
}

function getRingRadius(row: TreeCard[]): number {
  const radius = MIN_RADIUS + (row.length - 1) * RADIUS_PER_NODE;
  return row[0].generation === 0 ? Math.max(MIN_FOCUS_RADIUS, radius) : radius;
}

/** Each gap between two layers depends on those two rings alone. */
function getLayerY(generation: number, radiiByGeneration: Map<number, number>): number {
  const step = Math.sign(generation);
  const getRadius = (index: number): number => radiiByGeneration.get(index) ?? 0;
  const distance = sumBy(range(0, generation), (index) => {
    const radius = Math.max(getRadius(index), getRadius(index + step));
    return Math.max(MIN_LAYER_PITCH, radius * PITCH_PER_RADIUS);
  });
  return step * distance;
}

function getMidpoint([first, second = first]: Point3d[]): Point3d {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, z: (first.z + second.z) / 2 };
}

/** Bends each row of the flat layout into a ring, which keeps families together. Each person appears once. */
export function layOutLayers(neighborhood: Neighborhood): LayeredTree {
  const { focus, cards, unions } = layOutTree(neighborhood);
  const result: LayeredTree = {
    layers: [],
    nodes: [{ personId: focus.personId, x: 0, y: 0, z: 0 }],
    links: [],
  };
  const relatives = uniqBy(cards, 'personId').filter(({ personId }) => personId !== focus.personId);

  const rows = Object.values(groupBy(relatives, 'generation'));
  const radiiByGeneration = new Map(rows.map((row) => [row[0].generation, getRingRadius(row)]));
  for (const row of rows) {
    const y = getLayerY(row[0].generation, radiiByGeneration);
    const radius = getRingRadius(row);
    result.layers.push({ y, radius });
    sortBy(row, 'x').forEach(({ personId }, index) => {
      const angle = ((index + 0.5) / row.length - 0.5) * 2 * Math.PI;
      result.nodes.push({ personId, x: radius * Math.sin(angle), y, z: radius * Math.cos(angle) });
    });
  }

  const nodesById = new Map(result.nodes.map((node) => [node.personId, node]));
  for (const union of unions) {
    const partners = union.partners.flatMap(({ personId }) => nodesById.get(personId) ?? []);
    if (partners.length === 0) continue;
    if (partners.length === 2)
      result.links.push({ from: partners[0], to: partners[1], kind: 'partners' });
    for (const child of union.children) {
      const to = nodesById.get(child.personId);
      if (to)
        result.links.push({
          from: getMidpoint(partners),
          to,
          kind: getChildConnectorKind(neighborhood.graph, union, child),
        });
    }
  }
  return result;
}

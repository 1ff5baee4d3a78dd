interface Point {
  x: number;
  y: number;
}

/** Items that are too close to tell apart on a map. It lies where its first item does. */
export interface Cluster<Item> extends Point {
  items: Item[];
}

const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap((column) => [0, -1, 1].map((row) => [column, row]));

/** Groups `items` so that no two clusters are closer than `radius`. */
export function clusterPoints<Item extends Point>(
  items: readonly Item[],
  radius: number,
): Cluster<Item>[] {
  const clustersByCell = new Map<string, Cluster<Item>[]>();
  const getCellKey = ({ x, y }: Point, columnOffset = 0, rowOffset = 0): string =>
    `${Math.floor(x / radius) + columnOffset},${Math.floor(y / radius) + rowOffset}`;
  const findNearbyCluster = (item: Item): Cluster<Item> | undefined => {
    for (const [columnOffset, rowOffset] of NEIGHBOR_OFFSETS) {
      const cluster = clustersByCell
        .get(getCellKey(item, columnOffset, rowOffset))
        ?.find(({ x, y }) => Math.hypot(x - item.x, y - item.y) < radius);
      if (cluster) return cluster;
    }
    return undefined;
  };

  for (const item of items) {
    const cluster = findNearbyCluster(item);
    if (cluster) {
      cluster.items.push(item);
    } else {
      const key = getCellKey(item);
      clustersByCell.set(key, [
        ...(clustersByCell.get(key) ?? []),
        { x: item.x, y: item.y, items: [item] },
      ]);
    }
  }
  return Array.from(clustersByCell.values()).flat();
}

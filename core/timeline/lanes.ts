export interface Extent {
  from: number;
  to: number;
}

/** A share of a day's width: `span` lanes out of `lanes`, starting at `lane`. */
export interface Lane {
  lane: number;
  span: number;
  lanes: number;
}

/** Groups that overlap, directly or through each other, in order of start. */
export function clustersOf<T extends Extent>(extents: readonly T[]): T[][] {
  const clusters: T[][] = [];
  let reach = -Infinity;
  for (const extent of [...extents].sort((left, right) => left.from - right.from || right.to - left.to)) {
    if (extent.from >= reach) clusters.push([]);
    clusters.at(-1)?.push(extent);
    reach = Math.max(reach, extent.to);
  }
  return clusters;
}

function packCluster<T extends Extent>(cluster: readonly T[]): (T & Lane)[] {
  const lanes: T[][] = [];
  const placed = cluster.map((extent) => {
    const free = lanes.findIndex((held) => (held.at(-1)?.to ?? 0) <= extent.from);
    const lane = free < 0 ? lanes.length : free;
    (lanes[lane] ??= []).push(extent);
    return { extent, lane };
  });
  return placed.map(({ extent, lane }) => {
    let span = 1;
    while (lanes[lane + span]?.every(({ from, to }) => to <= extent.from || from >= extent.to)) span += 1;
    return { ...extent, lane, span, lanes: lanes.length };
  });
}

/** Sets overlapping extents side by side, each as wide as its neighbours allow, in order of start. */
export function sideBySide<T extends Extent>(extents: readonly T[]): (T & Lane)[] {
  return clustersOf(extents).flatMap(packCluster);
}

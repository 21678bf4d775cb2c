import type { LngLat } from '@oriole/domain';
import { getBilingualName, type BilingualName } from '../sources/osmNames';
import type { OsmExtract } from '../sources/readOsmExtract';
import { getRoadProfile, type RoadProfile } from './roadProfile';

/** The road between two junctions. A one-way segment runs from `startNode` to `endNode`. */
export interface RoadSegment {
  startNode: number;
  endNode: number;
  path: LngLat[];
  profile: RoadProfile;
  street: BilingualName;
}

interface Road extends Pick<RoadSegment, 'profile' | 'street'> {
  nodeIds: number[];
}

/** Splits the drivable ways at their junctions. The segments' nodes are OSM ids. */
export function splitRoads({ highways, nodePositions }: OsmExtract): RoadSegment[] {
  const roads = highways.flatMap(({ tags, nodeIds }): Road[] => {
    const profile = getRoadProfile(tags);
    if (!profile) {
      return [];
    }
    const street = getBilingualName(tags);
    const orderedIds = profile.isReversed ? nodeIds.toReversed() : nodeIds;
    return splitAtMissingNodes(orderedIds, nodePositions).map((ids) => ({ nodeIds: ids, profile, street }));
  });
  const junctionIds = findJunctionIds(roads);

  return roads.flatMap(({ nodeIds, profile, street }) =>
    splitAtJunctions(nodeIds, junctionIds)
      .flatMap(splitLoop)
      .map((ids) => ({
        startNode: ids[0]!,
        endNode: ids.at(-1)!,
        path: ids.map((id) => nodePositions.get(id)!),
        profile,
        street,
      })),
  );
}

/** A clipped extract keeps ways whose nodes lie partly outside it. */
function splitAtMissingNodes(nodeIds: number[], nodePositions: Map<number, LngLat>): number[][] {
  const runs: number[][] = [[]];
  for (const id of nodeIds) {
    const run = runs.at(-1)!;
    if (!nodePositions.has(id)) {
      runs.push([]);
    } else if (id !== run.at(-1)) {
      run.push(id);
    }
  }
  return runs.filter((run) => run.length >= 2);
}

function findJunctionIds(roads: Road[]): Set<number> {
  const seenIds = new Set<number>();
  const junctionIds = new Set<number>();
  for (const { nodeIds } of roads) {
    for (const id of nodeIds) {
      if (seenIds.has(id)) {
        junctionIds.add(id);
      }
      seenIds.add(id);
    }
  }
  return junctionIds;
}

function splitAtJunctions(nodeIds: number[], junctionIds: Set<number>): number[][] {
  const parts: number[][] = [];
  let startIndex = 0;
  for (let index = 1; index < nodeIds.length; index++) {
    if (index === nodeIds.length - 1 || junctionIds.has(nodeIds[index]!)) {
      parts.push(nodeIds.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return parts;
}

/** The router tells a segment's two directions apart by their end nodes, so those must differ. */
function splitLoop(nodeIds: number[]): number[][] {
  if (nodeIds[0] !== nodeIds.at(-1)) {
    return [nodeIds];
  }
  const middleIndex = Math.floor(nodeIds.length / 2);
  return [nodeIds.slice(0, middleIndex + 1), nodeIds.slice(middleIndex)];
}

import { createAdjacency, listAdjacentValues, listEdges, type Adjacency, type RoadNetwork } from './adjacency';
import type { RoadSegment } from './splitRoads';

const UNASSIGNED = -1;

/**
 * Keeps the largest strongly connected component, found with Kosaraju's algorithm. Every remaining road can be
 * reached from every other, so no stop snaps to a fragment.
 */
export function keepLargestComponent({ nodeCount, segments }: RoadNetwork): RoadSegment[] {
  const edges = listEdges(segments, () => 0);
  const successors = createAdjacency(
    nodeCount,
    edges.map(({ source, target }) => [source, target]),
  );
  const predecessors = createAdjacency(
    nodeCount,
    edges.map(({ source, target }) => [target, source]),
  );
  const componentRoots = new Int32Array(nodeCount).fill(UNASSIGNED);
  let largest = { root: UNASSIGNED, size: 0 };

  for (const root of listNodesInPostorder(successors).reverse()) {
    if (componentRoots[root] !== UNASSIGNED) {
      continue;
    }
    componentRoots[root] = root;
    const members = [root];
    for (const node of members) {
      for (const neighbour of listAdjacentValues(predecessors, node)) {
        if (componentRoots[neighbour] === UNASSIGNED) {
          componentRoots[neighbour] = root;
          members.push(neighbour);
        }
      }
    }
    if (members.length > largest.size) {
      largest = { root, size: members.length };
    }
  }

  return segments.filter(
    ({ startNode, endNode }) => componentRoots[startNode] === largest.root && componentRoots[endNode] === largest.root,
  );
}

/** Iterative, because a recursive search of a city overflows the call stack. */
function listNodesInPostorder({ offsets, values: successors }: Adjacency): number[] {
  const nodeCount = offsets.length - 1;
  const nextEdges = offsets.slice();
  const isVisited = new Uint8Array(nodeCount);
  const postorder: number[] = [];

  for (let root = 0; root < nodeCount; root++) {
    const stack = isVisited[root] ? [] : [root];
    while (stack.length > 0) {
      const node = stack.at(-1)!;
      isVisited[node] = 1;
      if (nextEdges[node] === offsets[node + 1]) {
        postorder.push(stack.pop()!);
        continue;
      }
      const neighbour = successors[nextEdges[node]!++]!;
      if (!isVisited[neighbour]) {
        stack.push(neighbour);
      }
    }
  }
  return postorder;
}

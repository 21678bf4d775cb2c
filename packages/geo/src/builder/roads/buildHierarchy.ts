import FlatQueue from 'flatqueue';
import type { Hierarchy } from '../../routing/roadGraph';
import { createAdjacency, type Edge } from './adjacency';
import { RemainingGraph, type EdgePair, type HierarchyEdge } from './RemainingGraph';

/** How much a node's added shortcuts, less its removed edges, count against its depth in the hierarchy. */
const EDGE_DIFFERENCE_WEIGHT = 2;

/**
 * Contracts the nodes one by one, least important first: it removes the node, and adds the shortcuts that keep every
 * cost between the remaining nodes. The order of contraction is the nodes' rank.
 */
export function buildHierarchy(nodeCount: number, roadEdges: Edge[]): Hierarchy {
  const graph = new RemainingGraph(nodeCount);
  const edges: HierarchyEdge[] = [];
  const shortcutParts: number[] = [];
  const risingPairs: [node: number, edge: number][] = [];
  const fallingPairs: [node: number, edge: number][] = [];
  const depths = new Uint32Array(nodeCount);

  function addEdge(source: number, target: number, cost: number): void {
    const edge = { id: edges.length, source, target, cost };
    edges.push(edge);
    graph.addEdge(edge);
  }

  function getPriority(node: number, shortcuts: EdgePair[]): number {
    const edgeCount = graph.incomingEdges[node]!.length + graph.outgoingEdges[node]!.length;
    return EDGE_DIFFERENCE_WEIGHT * (shortcuts.length - edgeCount) + depths[node]!;
  }

  function contractNode(node: number, shortcuts: EdgePair[]): void {
    for (const edge of [...graph.outgoingEdges[node]!, ...graph.incomingEdges[node]!]) {
      const isRising = edge.source === node;
      const neighbour = isRising ? edge.target : edge.source;
      (isRising ? risingPairs : fallingPairs).push([node, edge.id]);
      depths[neighbour] = Math.max(depths[neighbour]!, depths[node]!) + 1;
      graph.removeEdge(edge);
    }
    for (const [incoming, outgoing] of shortcuts) {
      addEdge(incoming.source, outgoing.target, incoming.cost + outgoing.cost);
      shortcutParts.push(incoming.id, outgoing.id);
    }
  }

  roadEdges.forEach(({ source, target, cost }) => addEdge(source, target, cost));
  const queue = new FlatQueue<number>();
  for (let node = 0; node < nodeCount; node++) {
    queue.push(node, getPriority(node, graph.listNeededShortcuts(node)));
  }
  while (queue.length > 0) {
    // Contracting its neighbours may have changed the node's priority since it was queued.
    const node = queue.pop()!;
    const shortcuts = graph.listNeededShortcuts(node);
    const priority = getPriority(node, shortcuts);
    if (priority > (queue.peekValue() ?? Infinity)) {
      queue.push(node, priority);
    } else {
      contractNode(node, shortcuts);
    }
  }

  const rising = createAdjacency(nodeCount, risingPairs);
  const falling = createAdjacency(nodeCount, fallingPairs);
  return {
    edgeSources: new Uint32Array(edges.map(({ source }) => source)),
    edgeTargets: new Uint32Array(edges.map(({ target }) => target)),
    edgeCosts: new Float32Array(edges.map(({ cost }) => cost)),
    edgeSegments: new Uint32Array(roadEdges.map(({ segment }) => segment)),
    shortcutParts: new Uint32Array(shortcutParts),
    risingOffsets: rising.offsets,
    risingEdges: rising.values,
    fallingOffsets: falling.offsets,
    fallingEdges: falling.values,
  };
}

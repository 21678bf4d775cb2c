import FlatQueue from 'flatqueue';
import { LANDMARK_COUNT, type RoadGraph } from './roadGraph';

/** A node at which a path may start or end, and the cost between that node and the stop. */
export interface Terminal {
  node: number;
  cost: number;
}

export interface GraphPath<End extends Terminal> {
  source: End;
  target: End;
  /** Edge indexes, in driving order. */
  edges: number[];
}

const NO_EDGE = -1;
const COSTS_PER_NODE = LANDMARK_COUNT * 2;

/**
 * A* search with landmarks (Goldberg and Harrelson's ALT). The triangle inequality over precomputed costs to and
 * from each landmark gives a lower bound that is far tighter than the straight line, so the result is still optimal.
 */
export class PathSearch {
  private readonly queue = new FlatQueue<number>();
  private readonly costs: Float64Array;
  private readonly lowerBounds: Float64Array;
  private readonly parentEdges: Int32Array;
  private readonly parentNodes: Uint32Array;
  /** A node's state is valid only if this holds the current `searchId`, which avoids clearing the arrays. */
  private readonly nodeSearchIds: Uint32Array;
  private readonly targetLandmarkCosts = new Float64Array(COSTS_PER_NODE);
  private searchId = 0;

  constructor(private readonly graph: RoadGraph) {
    const nodeCount = graph.edgeOffsets.length - 1;
    this.costs = new Float64Array(nodeCount);
    this.lowerBounds = new Float64Array(nodeCount);
    this.parentEdges = new Int32Array(nodeCount);
    this.parentNodes = new Uint32Array(nodeCount);
    this.nodeSearchIds = new Uint32Array(nodeCount);
  }

  /** The cheapest path from any source to any target, or null if none costs less than `maxCost`. */
  findPath<End extends Terminal>(sources: End[], targets: End[], maxCost: number): GraphPath<End> | null {
    const { edgeOffsets, edgeTargets, edgeCosts } = this.graph;
    const { queue, costs, lowerBounds } = this;
    this.startSearch(targets);
    for (const { node, cost } of sources) {
      this.relaxNode(node, cost, NO_EDGE, node);
    }

    let bestTarget: End | null = null;
    let bestCost = maxCost;
    while (queue.length > 0 && queue.peekValue()! < bestCost) {
      const priority = queue.peekValue()!;
      const node = queue.pop()!;
      const cost = costs[node]!;
      const isStaleEntry = priority > cost + lowerBounds[node]!;
      if (isStaleEntry) {
        continue;
      }
      for (const target of targets) {
        if (target.node === node && cost + target.cost < bestCost) {
          bestTarget = target;
          bestCost = cost + target.cost;
        }
      }
      for (let edge = edgeOffsets[node]!; edge < edgeOffsets[node + 1]!; edge++) {
        this.relaxNode(edgeTargets[edge]!, cost + edgeCosts[edge]!, edge, node);
      }
    }
    return bestTarget && this.tracePath(sources, bestTarget);
  }

  private startSearch(targets: Terminal[]): void {
    this.searchId++;
    this.queue.clear();
    const { landmarkCosts } = this.graph;
    // Takes the weakest bound among the targets, so that it holds whichever of them the path ends at.
    for (let slot = 0; slot < COSTS_PER_NODE; slot += 2) {
      let costFromLandmark = Infinity;
      let costToLandmark = -Infinity;
      for (const { node, cost } of targets) {
        costFromLandmark = Math.min(costFromLandmark, landmarkCosts[node * COSTS_PER_NODE + slot]! + cost);
        costToLandmark = Math.max(costToLandmark, landmarkCosts[node * COSTS_PER_NODE + slot + 1]! - cost);
      }
      this.targetLandmarkCosts[slot] = costFromLandmark;
      this.targetLandmarkCosts[slot + 1] = costToLandmark;
    }
  }

  private relaxNode(node: number, cost: number, parentEdge: number, parentNode: number): void {
    if (this.nodeSearchIds[node] !== this.searchId) {
      this.nodeSearchIds[node] = this.searchId;
      this.lowerBounds[node] = this.getLowerBound(node);
    } else if (cost >= this.costs[node]!) {
      return;
    }
    this.costs[node] = cost;
    this.parentEdges[node] = parentEdge;
    this.parentNodes[node] = parentNode;
    this.queue.push(node, cost + this.lowerBounds[node]!);
  }

  private getLowerBound(node: number): number {
    const { landmarkCosts } = this.graph;
    const { targetLandmarkCosts } = this;
    const offset = node * COSTS_PER_NODE;
    let lowerBound = 0;
    for (let slot = 0; slot < COSTS_PER_NODE; slot += 2) {
      const boundFromLandmark = targetLandmarkCosts[slot]! - landmarkCosts[offset + slot]!;
      const boundToLandmark = landmarkCosts[offset + slot + 1]! - targetLandmarkCosts[slot + 1]!;
      if (boundFromLandmark > lowerBound) {
        lowerBound = boundFromLandmark;
      }
      if (boundToLandmark > lowerBound) {
        lowerBound = boundToLandmark;
      }
    }
    return lowerBound;
  }

  private tracePath<End extends Terminal>(sources: End[], target: End): GraphPath<End> {
    const edges: number[] = [];
    let node = target.node;
    while (this.parentEdges[node] !== NO_EDGE) {
      edges.push(this.parentEdges[node]!);
      node = this.parentNodes[node]!;
    }
    const source = sources.find((candidate) => candidate.node === node)!;
    return { source, target, edges: edges.reverse() };
  }
}

import FlatQueue from 'flatqueue';
import { NodeCosts } from './NodeCosts';
import type { Hierarchy } from './roadGraph';

/** A node at which a path may start or end, and the cost between that node and the stop. */
export interface Terminal {
  node: number;
  cost: number;
}

export interface GraphPath<End extends Terminal> {
  source: End;
  target: End;
  /** In driving order, without shortcuts. */
  edges: number[];
}

interface SearchDirection {
  offsets: Uint32Array;
  edges: Uint32Array;
  /** For each edge, the node of higher rank. */
  upperNodes: Uint32Array;
  lowerNodes: Uint32Array;
}

const NO_EDGE = -1;

/** Searches up the hierarchy from both ends, which visits a few hundred nodes, and joins the two searches. */
export class PathSearch {
  private readonly forward: UpwardSearch;
  private readonly backward: UpwardSearch;

  constructor(private readonly hierarchy: Hierarchy) {
    const { edgeSources, edgeTargets, edgeCosts } = hierarchy;
    this.forward = new UpwardSearch(edgeCosts, {
      offsets: hierarchy.risingOffsets,
      edges: hierarchy.risingEdges,
      upperNodes: edgeTargets,
      lowerNodes: edgeSources,
    });
    this.backward = new UpwardSearch(edgeCosts, {
      offsets: hierarchy.fallingOffsets,
      edges: hierarchy.fallingEdges,
      upperNodes: edgeSources,
      lowerNodes: edgeTargets,
    });
  }

  /** The cheapest path from any source to any target, or null if none costs less than `maxCost`. */
  findPath<End extends Terminal>(sources: End[], targets: End[], maxCost: number): GraphPath<End> | null {
    this.forward.visitNodes(sources);
    let meetingNode: number | null = null;
    let bestCost = maxCost;
    for (const node of this.backward.visitNodes(targets)) {
      const cost = this.forward.costs.get(node) + this.backward.costs.get(node);
      if (cost < bestCost) {
        meetingNode = node;
        bestCost = cost;
      }
    }
    if (meetingNode === null) {
      return null;
    }

    const firstHalf = this.forward.traceToTerminal(meetingNode, sources);
    const secondHalf = this.backward.traceToTerminal(meetingNode, targets);
    const edges = this.unpackShortcuts([...firstHalf.edges.reverse(), ...secondHalf.edges]);
    return { source: firstHalf.terminal, target: secondHalf.terminal, edges };
  }

  private unpackShortcuts(edges: number[]): number[] {
    const { edgeSegments, shortcutParts } = this.hierarchy;
    const roadEdges: number[] = [];
    const stack = edges.toReversed();
    while (stack.length > 0) {
      const edge = stack.pop()!;
      const shortcut = edge - edgeSegments.length;
      if (shortcut < 0) {
        roadEdges.push(edge);
      } else {
        stack.push(shortcutParts[2 * shortcut + 1]!, shortcutParts[2 * shortcut]!);
      }
    }
    return roadEdges;
  }
}

/** Dijkstra's algorithm over the edges that lead to a higher rank. */
class UpwardSearch {
  readonly costs: NodeCosts;
  private readonly parentEdges: Int32Array;
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly edgeCosts: Float32Array,
    private readonly direction: SearchDirection,
  ) {
    const nodeCount = direction.offsets.length - 1;
    this.costs = new NodeCosts(nodeCount);
    this.parentEdges = new Int32Array(nodeCount);
  }

  /** Returns the nodes that it reached. */
  visitNodes(terminals: Terminal[]): number[] {
    const { offsets, edges, upperNodes } = this.direction;
    const visitedNodes: number[] = [];
    this.costs.clear();
    terminals.forEach(({ node, cost }) => this.relaxNode(node, cost, NO_EDGE));

    while (this.queue.length > 0) {
      const cost = this.queue.peekValue()!;
      const node = this.queue.pop()!;
      if (cost === this.costs.get(node)) {
        visitedNodes.push(node);
        for (let index = offsets[node]!; index < offsets[node + 1]!; index++) {
          const edge = edges[index]!;
          this.relaxNode(upperNodes[edge]!, cost + this.edgeCosts[edge]!, edge);
        }
      }
    }
    return visitedNodes;
  }

  /** The edges from `upperNode` down to the terminal that the search reached it from. */
  traceToTerminal<End extends Terminal>(upperNode: number, terminals: End[]): { terminal: End; edges: number[] } {
    const edges: number[] = [];
    let node = upperNode;
    for (let edge = this.parentEdges[node]!; edge !== NO_EDGE; edge = this.parentEdges[node]!) {
      edges.push(edge);
      node = this.direction.lowerNodes[edge]!;
    }
    return { terminal: terminals.find((terminal) => terminal.node === node)!, edges };
  }

  private relaxNode(node: number, cost: number, parentEdge: number): void {
    if (this.costs.lower(node, cost)) {
      this.parentEdges[node] = parentEdge;
      this.queue.push(node, cost);
    }
  }
}

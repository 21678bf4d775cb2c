import FlatQueue from 'flatqueue';
import { NodeCosts } from '../../routing/NodeCosts';

export interface HierarchyEdge {
  id: number;
  source: number;
  target: number;
  cost: number;
}

export type EdgePair = [incoming: HierarchyEdge, outgoing: HierarchyEdge];

/** A witness search that stops early only adds a shortcut that was not needed. Paths stay optimal. */
const MAX_WITNESS_SEARCH_NODE_COUNT = 100;

/** The nodes that have not been contracted yet, and the edges between them. */
export class RemainingGraph {
  readonly incomingEdges: HierarchyEdge[][];
  readonly outgoingEdges: HierarchyEdge[][];
  private readonly witnessCosts: NodeCosts;
  private readonly queue = new FlatQueue<number>();

  constructor(nodeCount: number) {
    this.incomingEdges = Array.from({ length: nodeCount }, () => []);
    this.outgoingEdges = Array.from({ length: nodeCount }, () => []);
    this.witnessCosts = new NodeCosts(nodeCount);
  }

  /** Of two edges between the same nodes, only the cheaper is kept. */
  addEdge(edge: HierarchyEdge): void {
    const parallelEdge = this.outgoingEdges[edge.source]!.find(({ target }) => target === edge.target);
    if (parallelEdge && parallelEdge.cost <= edge.cost) {
      return;
    }
    if (parallelEdge) {
      this.removeEdge(parallelEdge);
    }
    this.outgoingEdges[edge.source]!.push(edge);
    this.incomingEdges[edge.target]!.push(edge);
  }

  removeEdge(edge: HierarchyEdge): void {
    for (const edges of [this.outgoingEdges[edge.source]!, this.incomingEdges[edge.target]!]) {
      edges.splice(edges.indexOf(edge), 1);
    }
  }

  /** The ways through `node` that have no equally cheap way around it (a witness), and so need a shortcut. */
  listNeededShortcuts(node: number): EdgePair[] {
    const pairs: EdgePair[] = [];
    for (const incoming of this.incomingEdges[node]!) {
      const onwardEdges = this.outgoingEdges[node]!.filter(({ target }) => target !== incoming.source);
      this.searchWitnesses(incoming.source, node, incoming.cost + Math.max(...onwardEdges.map(({ cost }) => cost)));
      for (const outgoing of onwardEdges) {
        if (this.witnessCosts.get(outgoing.target) > incoming.cost + outgoing.cost) {
          pairs.push([incoming, outgoing]);
        }
      }
    }
    return pairs;
  }

  private searchWitnesses(source: number, avoidedNode: number, maxCost: number): void {
    const { queue, witnessCosts } = this;
    queue.clear();
    witnessCosts.clear();
    witnessCosts.lower(source, 0);
    queue.push(source, 0);

    for (let count = 0; count < MAX_WITNESS_SEARCH_NODE_COUNT && queue.length > 0; count++) {
      const node = queue.pop()!;
      for (const edge of this.outgoingEdges[node]!) {
        const cost = witnessCosts.get(node) + edge.cost;
        if (edge.target !== avoidedNode && cost <= maxCost && witnessCosts.lower(edge.target, cost)) {
          queue.push(edge.target, cost);
        }
      }
    }
  }
}

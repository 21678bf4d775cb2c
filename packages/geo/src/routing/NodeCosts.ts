/** The costs that one graph search has reached. It clears in constant time, so it serves many small searches. */
export class NodeCosts {
  private readonly costs: Float64Array;
  /** A cost counts only if its node has the current `generation`. */
  private readonly generations: Uint32Array;
  private generation = 1;

  constructor(nodeCount: number) {
    this.costs = new Float64Array(nodeCount);
    this.generations = new Uint32Array(nodeCount);
  }

  clear(): void {
    this.generation++;
  }

  /** Infinity for a node that has not been reached. */
  get(node: number): number {
    return this.generations[node] === this.generation ? this.costs[node]! : Infinity;
  }

  /** Returns false, and changes nothing, if the node already has a cost as low. */
  lower(node: number, cost: number): boolean {
    if (cost >= this.get(node)) {
      return false;
    }
    this.generations[node] = this.generation;
    this.costs[node] = cost;
    return true;
  }
}

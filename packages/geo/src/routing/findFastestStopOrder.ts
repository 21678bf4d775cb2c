/**
 * The order that starts at stop 0 and visits every stop in the least total time, by Held-Karp dynamic programming in
 * O(2^n n^2). `durations[i][j]` is the time from stop `i` to stop `j`. Among equally fast orders it returns the
 * lexicographically first, so an order that is already optimal is left unchanged.
 */
export function findFastestStopOrder(durations: number[][]): number[] {
  const stopCount = durations.length;
  const allVisited = (1 << stopCount) - 1;
  const getStateIndex = (visited: number, stop: number): number => visited * stopCount + stop;

  // A state is a bit set of visited stops and the stop that the vehicle is at.
  const remainingDurations = new Float64Array((allVisited + 1) * stopCount);
  const nextStops = new Int8Array(remainingDurations.length);
  for (let visited = allVisited - 1; visited >= 1; visited--) {
    for (let stop = 0; stop < stopCount; stop++) {
      let bestDuration = Infinity;
      let bestNextStop = 0;
      for (let nextStop = 1; nextStop < stopCount; nextStop++) {
        if (visited & (1 << nextStop)) {
          continue;
        }
        const nextState = getStateIndex(visited | (1 << nextStop), nextStop);
        const duration = durations[stop]![nextStop]! + remainingDurations[nextState]!;
        if (bestNextStop === 0 || duration < bestDuration) {
          bestDuration = duration;
          bestNextStop = nextStop;
        }
      }
      remainingDurations[getStateIndex(visited, stop)] = bestDuration;
      nextStops[getStateIndex(visited, stop)] = bestNextStop;
    }
  }

  const stopOrder = [0];
  for (let visited = 1; visited !== allVisited;) {
    const nextStop = nextStops[getStateIndex(visited, stopOrder.at(-1)!)]!;
    stopOrder.push(nextStop);
    visited |= 1 << nextStop;
  }
  return stopOrder;
}

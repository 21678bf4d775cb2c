import { setUpEmulatorTests } from '../../test/harness';
import { runSimulation } from './runSimulation';

const TIMEOUT_MS = 300_000;

setUpEmulatorTests();

test(
  'a short run with faults keeps every invariant',
  async () => {
    const { violations, eventCounts } = await runSimulation({ seed: 1, orderCount: 40, driverCount: 20 });

    expect(violations).toEqual([]);
    expect(eventCounts['order completed']).toBeGreaterThan(20);
  },
  TIMEOUT_MS,
);

import './muteRefusalLogs';
import '../../test/harness/selectTestStack';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { resetStack } from '../../test/harness/lifecycle';
import { runWithCleanup } from '../stack/stackLifetime';
import { startStack } from '../stack/startStack';
import { runSimulation } from './runSimulation';

const MAX_PRINTED_VIOLATION_COUNT = 20;
const PROGRESS_INTERVAL_MINUTES = 5;

const argumentsSchema = z.object({
  seed: z.coerce.number().int().min(0).default(1),
  orders: z.coerce.number().int().min(1).max(10_000).default(1000),
  drivers: z.coerce.number().int().min(1).max(500).default(100),
});

function readArguments(): z.infer<typeof argumentsSchema> {
  const options = { seed: { type: 'string' }, orders: { type: 'string' }, drivers: { type: 'string' } } as const;
  const result = argumentsSchema.safeParse(parseArgs({ options }).values);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

function reportProgress(elapsedMinutes: number): void {
  if (elapsedMinutes % PROGRESS_INTERVAL_MINUTES === 0) {
    console.log(`Simulated ${elapsedMinutes} min in ${Math.round(process.uptime())} s`);
  }
}

runWithCleanup(async () => {
  const { seed, orders: orderCount, drivers: driverCount } = readArguments();
  await startStack({ markets: 'sample' });
  await resetStack();

  const { eventCounts, violations } = await runSimulation({ seed, orderCount, driverCount, reportProgress });

  console.table(eventCounts);
  violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((violation) => console.error(violation));
  console.log(`Seed ${seed}: ${orderCount} orders, ${driverCount} drivers, ${violations.length} violations`);
  process.exitCode = violations.length > 0 ? 1 : 0;
});

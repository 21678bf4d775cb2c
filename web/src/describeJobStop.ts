import { describeStop, type DescriptionContext } from '@oriole/client/orders';
import { isJobState, type Order, type Proof, type Stop } from '@oriole/domain';

/** A stop of a cancelled order keeps its `arrivedAt`, which `describeStop` reads as a driver who is still there. */
export function describeJobStop(
  { state }: Pick<Order, 'state'>,
  stop: Stop,
  proof: Proof | undefined,
  context: DescriptionContext,
): string {
  return describeStop(isJobState(state) ? stop : { ...stop, arrivedAt: null }, proof, context);
}

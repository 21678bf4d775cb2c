import { LAUNCH_MARKETS } from '@oriole/domain';
import { seedDevData } from '../../dev/seed/seedDevData';
import { getAdminContext, resetStack, SAMPLE_MARKET } from '../../test/harness';

/** Erases everything, then seeds the stack's markets again. */
export async function reseedStack(): Promise<void> {
  const marketIds = (await getAdminContext().collections.markets.get()).docs.map(({ id }) => id);
  await resetStack();
  await seedDevData([...LAUNCH_MARKETS, SAMPLE_MARKET].filter(({ id }) => marketIds.includes(id)));
}

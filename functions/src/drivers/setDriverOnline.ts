import { DomainError } from '@oriole/domain';
import { requireData, runInTransaction, type CallableRequest, type ServerContext } from '../core';
import { withdrawDriverOffers } from '../matching/withdrawDriverOffers';
import { syncDriverLocation } from './driverAvailability';

export async function setDriverOnline(
  context: ServerContext,
  { input: { online }, user }: CallableRequest<'setDriverOnline'>,
): Promise<null> {
  const reference = context.collections.drivers.doc(user.id);
  await runInTransaction(context, async (context) => {
    const { transaction } = context;
    const driver = requireData(await transaction.get(reference));
    if (driver.activeOrderId !== null) {
      if (online) {
        return;
      }
      throw new DomainError('driver_has_active_job', `driver ${user.id} holds order ${driver.activeOrderId}`);
    }
    if (online && driver.status !== 'approved') {
      throw new DomainError('driver_not_approved', `driver ${user.id} has status ${driver.status}`);
    }
    transaction.update(reference, { online });
    syncDriverLocation(context, { ...driver, online }, null);
  });
  if (!online) {
    await withdrawDriverOffers(context, user.id);
  }
  return null;
}

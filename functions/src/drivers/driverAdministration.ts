import { DomainError, findRoundingRefusal, throwIfRefused, updateAlerts, type Driver } from '@oriole/domain';
import {
  readMarket,
  requireData,
  runStaffAction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { withdrawDriverOffers } from '../matching/withdrawDriverOffers';
import { notifyUser } from '../notifications/notifyUser';
import { syncDriverLocation } from './driverAvailability';
import { addDriverLedgerEntry } from './driverLedger';
import { decideReviewOutcome } from './reviewDecision';

/** A deleted driver's document remains for its ledger, which changes only through the account settlement. */
async function readUndeletedDriver(
  { transaction, collections }: TransactionContext,
  driverId: string,
): Promise<Driver> {
  const user = requireData(await transaction.get(collections.users.doc(driverId)));
  if (user.status === 'deleted') {
    throw new DomainError('not_found', `driver ${driverId} is deleted`);
  }
  return requireData(await transaction.get(collections.drivers.doc(driverId)));
}

export async function reviewDriver(context: ServerContext, request: CallableRequest<'reviewDriver'>): Promise<null> {
  const { collections, clock } = context;
  const { driverId, decision } = request.input;
  const reference = collections.drivers.doc(driverId);
  await runStaffAction(context, request, async (context) => {
    const { transaction } = context;
    const driver = await readUndeletedDriver(context, driverId);
    const { changes, notificationType } = decideReviewOutcome(driver, request.input);
    const { activeOrderId } = driver;
    const order = activeOrderId ? requireData(await transaction.get(collections.orders.doc(activeOrderId))) : null;

    transaction.update(reference, changes);
    if (driver.online) {
      syncDriverLocation(context, { ...driver, ...changes }, order?.customerId ?? null);
    }
    if (order) {
      const alerts = updateAlerts(order.alerts, { driver_suspended: decision === 'suspend' });
      transaction.update(collections.orders.doc(order.id), { alerts });
    }
    if (notificationType) {
      notifyUser(context, driverId, { type: notificationType, createdAt: clock.now() });
    }
    return { targetPath: reference.path, details: { decision } };
  });
  if (decision === 'suspend') {
    await withdrawDriverOffers(context, driverId);
  }
  return null;
}

export async function recordDriverSettlement(
  context: ServerContext,
  request: CallableRequest<'recordDriverSettlement'>,
): Promise<null> {
  const { actionId, driverId, amount } = request.input;
  await runStaffAction(context, request, async (context) => {
    const driver = await readUndeletedDriver(context, driverId);
    const market = await readMarket(context, driver.marketId);
    throwIfRefused(findRoundingRefusal(amount, market));
    const createdAt = context.clock.now();
    addDriverLedgerEntry(context, driverId, { id: actionId, type: 'settlement', amount, order: null, createdAt });
    return {
      targetPath: context.collections.drivers.doc(driverId).path,
      details: { amount, currency: market.currency, balance: driver.balance + amount },
    };
  });
  return null;
}

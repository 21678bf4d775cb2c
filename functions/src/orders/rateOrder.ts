import { DomainError, type CallableOutput } from '@oriole/domain';
import { runInTransaction, type CallableRequest, type ServerContext } from '../core';
import { readDriver } from '../jobs/driverAssignment';
import { readOrder, requireCustomer, updateOrder } from './orderStore';

export async function rateOrder(
  context: ServerContext,
  { input: { orderId, stars, comment }, user }: CallableRequest<'rateOrder'>,
): Promise<CallableOutput<'rateOrder'>> {
  await runInTransaction(context, async (context) => {
    const { transaction, collections, clock } = context;
    const order = await readOrder(context, orderId);
    requireCustomer(order, user);
    const { driverId } = order;
    if (order.state !== 'completed' || driverId === null) {
      throw new DomainError('order_not_completed', `order ${orderId} has state ${order.state}`);
    }
    if (order.ratingStars === stars) {
      return;
    }
    if (order.ratingStars !== null) {
      throw new DomainError('order_already_rated', `order ${orderId} has ratingStars ${order.ratingStars}`);
    }
    const driver = await readDriver(context, driverId);

    const rating = { orderId, customerId: user.id, driverId, stars, comment: comment || null, createdAt: clock.now() };
    transaction.create(collections.ratings.doc(orderId), rating);
    updateOrder(context, order, { ratingStars: stars });
    const starSum = Math.round((driver.rating ?? 0) * driver.ratingCount) + stars;
    const ratingCount = driver.ratingCount + 1;
    transaction.update(collections.drivers.doc(driverId), { rating: starSum / ratingCount, ratingCount });
  });
  return null;
}

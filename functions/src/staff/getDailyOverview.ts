import {
  getDayKey,
  getDayRange,
  type CallableOutput,
  type DailyOverview,
  type DayKey,
  type Market,
} from '@oriole/domain';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import { readMarket, type CallableRequest, type ServerContext } from '../core';

/** Steps back through day boundaries, since a day is not 24 hours long in every time zone. */
function listDayKeys(lastDayKey: DayKey, dayCount: number, timeZone: string): DayKey[] {
  const dayKeys: DayKey[] = [];
  let dayKey = lastDayKey;
  while (dayKeys.length < dayCount) {
    dayKeys.unshift(dayKey);
    dayKey = getDayKey(getDayRange(dayKey, timeZone).startAt - 1, timeZone);
  }
  return dayKeys;
}

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

async function aggregateDay({ collections }: ServerContext, market: Market, dayKey: DayKey): Promise<DailyOverview> {
  const { startAt, endAt } = getDayRange(dayKey, market.timeZone);
  const orders = collections.orders
    .where('marketId', '==', market.id)
    .where('createdAt', '>=', startAt)
    .where('createdAt', '<', endAt);
  const completedOrders = orders.where('state', '==', 'completed');
  const count = AggregateField.count();

  const [orderCount, unmatchedCount, cancelledCount, immediateCompletedCount, withinPromiseCount, matches, revenue] =
    await Promise.all([
      countDocuments(orders),
      countDocuments(orders.where('state', '==', 'unmatched')),
      countDocuments(orders.where('state', '==', 'cancelled')),
      countDocuments(completedOrders.where('scheduledAt', '==', null)),
      countDocuments(orders.where('isWithinPromise', '==', true)),
      orders
        .where('matchDurationS', '>=', 0)
        .aggregate({ count, meanDurationS: AggregateField.average('matchDurationS') })
        .get(),
      completedOrders
        .aggregate({ count, total: AggregateField.sum('total'), earning: AggregateField.sum('driverEarning') })
        .get(),
    ]);

  const { count: completedCount, total, earning } = revenue.data();
  return {
    dayKey,
    orderCount,
    matchedCount: matches.data().count,
    unmatchedCount,
    cancelledCount,
    completedCount,
    meanMatchDurationS: matches.data().meanDurationS,
    immediateCompletedCount,
    withinPromiseCount,
    grossRevenue: total,
    netRevenue: total - earning,
  };
}

export async function getDailyOverview(
  context: ServerContext,
  { input }: CallableRequest<'getDailyOverview'>,
): Promise<CallableOutput<'getDailyOverview'>> {
  const market = await readMarket(context, input.marketId);
  const dayKeys = listDayKeys(input.lastDayKey, input.dayCount, market.timeZone);
  return { days: await Promise.all(dayKeys.map((dayKey) => aggregateDay(context, market, dayKey))) };
}

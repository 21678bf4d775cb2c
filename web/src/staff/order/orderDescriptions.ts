import { getStopLabel } from '@oriole/client/formatting';
import { CANCEL_REASONS, type Order } from '@oriole/domain';
import type { StaffTranslate } from '../locales';

/** `Funan to Bedok Mall`, with `+2` for further drop-offs. */
export function describeOrderRoute({ stopSummaries }: Pick<Order, 'stopSummaries'>, t: StaffTranslate): string {
  const dropoffs = stopSummaries.filter(({ kind }) => kind === 'dropoff');
  const from = stopSummaries[0]?.title;
  if (!from) {
    return t('staff:order.erasedAddress');
  }
  const route = t('staff:order.route', { from, to: dropoffs.at(-1)?.title });
  return dropoffs.length > 1 ? `${route} +${dropoffs.length - 1}` : route;
}

/** A refused step can name a stop that the order does not have, which is labelled as a drop-off. */
export function describeStopAt(
  { stopSummaries }: Pick<Order, 'stopSummaries'>,
  seq: number,
  t: StaffTranslate,
): string {
  return getStopLabel({ kind: stopSummaries[seq]?.kind ?? 'dropoff', seq }, t);
}

/** A customer picks a reason from a list, and staff write their own. */
export function describeCancelReason({ cancelledBy, cancelReason }: Order, t: StaffTranslate): string | null {
  const listedReason = CANCEL_REASONS.find((reason) => reason === cancelReason);
  return cancelledBy === 'customer' && listedReason ? t(`catalog.cancelReasons.${listedReason}`) : cancelReason;
}

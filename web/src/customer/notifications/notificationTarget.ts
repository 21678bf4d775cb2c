import type { UserNotification } from '@oriole/domain';
import { paths } from '../paths';

export interface NotificationTarget {
  /** Where the notification's button leads. */
  path: string;
  /** Every page whose path starts with this shows the same change live. */
  livePathPrefix: string;
}

export function getNotificationTarget({
  supportRequestId,
  orderId,
}: Pick<UserNotification, 'supportRequestId' | 'orderId'>): NotificationTarget {
  if (supportRequestId) {
    return { path: paths.supportRequest(supportRequestId), livePathPrefix: paths.help };
  }
  const path = orderId ? paths.order(orderId) : paths.wallet;
  return { path, livePathPrefix: path };
}

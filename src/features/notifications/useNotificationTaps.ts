import type { UserNotification } from '@oriole/domain';
import { useEffect, useEffectEvent } from 'react';
import { useCommonNavigation } from '@/routes/types';
import { useServices } from '@/services';
import { useNotificationHub } from './NotificationHub';

/** Opens the thread of a tapped support reply, and passes every other tapped notification to `onTap`. */
export function useNotificationTaps(onTap: (notification: UserNotification) => void): void {
  const { pushGateway } = useServices();
  const { tapHandlers } = useNotificationHub();
  const navigation = useCommonNavigation();

  const openNotification = useEffectEvent((notification: UserNotification) => {
    if (notification.type === 'support_reply' && notification.supportRequestId !== null) {
      navigation.navigate('SupportThread', { requestId: notification.supportRequestId });
    } else {
      onTap(notification);
    }
  });

  useEffect(() => {
    const handleTap = (notification: UserNotification): void => openNotification(notification);
    tapHandlers.add(handleTap);
    const unsubscribe = pushGateway.onTap(handleTap);
    return () => {
      tapHandlers.delete(handleTap);
      unsubscribe();
    };
  }, [pushGateway, tapHandlers]);
}

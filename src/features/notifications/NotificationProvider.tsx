import type { UserNotification } from '@oriole/domain';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { showToast } from '@/components';
import { useServices } from '@/services';
import { createNotificationHub, NotificationHubContext } from './NotificationHub';

/** Announces each new notification: as a banner in the foreground, and through the system otherwise. */
export function NotificationProvider({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { pushGateway, haptics } = useServices();
  const [hub] = useState(createNotificationHub);

  const register = useEffectEvent(() => pushGateway.register(t('notifications.channel')));

  const announce = useEffectEvent((notification: UserNotification) => {
    // The offer alert rings for offers, and withdraws its notification when the offer ends.
    if (notification.type === 'new_offer') {
      return;
    }
    const values = { reference: notification.orderReference, number: notification.stopSeq };
    const title = t(`notifications.types.${notification.type}.title`, values);
    const body = t(`notifications.types.${notification.type}.body`, values);

    if (AppState.currentState === 'background' || AppState.currentState === 'inactive') {
      void pushGateway.present({ title, body, notification });
    } else if (![...hub.muteRules].some((isMuted) => isMuted(notification))) {
      haptics.play('impact');
      showToast({
        title,
        message: body,
        onPress: () => hub.tapHandlers.forEach((handleTap) => handleTap(notification)),
      });
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void register();
    return pushGateway.onMessage((notification) => announce(notification));
  }, [isEnabled, pushGateway]);

  return <NotificationHubContext value={hub}>{children}</NotificationHubContext>;
}

import type { UserNotification } from '@oriole/domain';
import { createContext, useContext } from 'react';

export interface NotificationHub {
  /** Each returns true for a notification that its screen already shows. */
  muteRules: Set<(notification: UserNotification) => boolean>;
  /** Each handles a tap on an in-app banner. */
  tapHandlers: Set<(notification: UserNotification) => void>;
}

export function createNotificationHub(): NotificationHub {
  return { muteRules: new Set(), tapHandlers: new Set() };
}

export const NotificationHubContext = createContext(createNotificationHub());

export function useNotificationHub(): NotificationHub {
  return useContext(NotificationHubContext);
}

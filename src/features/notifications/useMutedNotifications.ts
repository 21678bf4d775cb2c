import type { UserNotification } from '@oriole/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNotificationHub } from './NotificationHub';

/** While the calling screen is focused, notifications that match `isMuted` show no banner. */
export function useMutedNotifications(isMuted: (notification: UserNotification) => boolean): void {
  const { muteRules } = useNotificationHub();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      muteRules.add(isMuted);
    }
    return () => void muteRules.delete(isMuted);
  }, [isFocused, isMuted, muteRules]);
}

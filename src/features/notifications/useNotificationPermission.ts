import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices, type PermissionStatus } from '@/services';

interface NotificationPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  /** False until the user has refused. */
  isRefused: boolean;
  /** Prompts while the system still allows it, and opens the system's settings otherwise. */
  changePermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation();
  const { pushGateway, links } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void => void pushGateway.getPermission().then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [pushGateway]);

  async function changePermission(): Promise<void> {
    if (status === 'granted' || status === 'blocked') {
      await links.openSettings();
    } else {
      setStatus(await pushGateway.register(t('notifications.channel')));
    }
  }

  return { status, isRefused: status === 'denied' || status === 'blocked', changePermission };
}

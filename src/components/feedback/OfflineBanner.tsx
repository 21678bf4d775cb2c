import { useIsOnline } from '@oriole/client/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

interface OfflineBannerProps {
  message?: string;
  accessory?: ReactNode;
  className?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, accessory, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      icon="cloud-offline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.banner')}
      accessory={accessory}
      className={className}
    />
  );
}

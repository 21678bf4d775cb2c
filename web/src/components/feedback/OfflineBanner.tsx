import { useIsOnline } from '@oriole/client/core';
import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../controls/Icon';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <div role="status" className="shrink-0 print:hidden">
      {!isOnline && (
        <p className="flex items-center justify-center gap-2 bg-foreground px-4 py-2 text-inverse">
          <Icon icon={cloudOfflineOutline} size="sm" />
          <b>{t('common.offline.title')}</b>
          {t('common.offline.banner')}
        </p>
      )}
    </div>
  );
}

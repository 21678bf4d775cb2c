import { radioOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../feedback/Tag';

/** "Live", or `staleMessage` once the driver's position has stopped updating. */
export function FreshnessTag({ staleMessage }: { staleMessage: string | null }): ReactElement {
  const { t } = useTranslation();
  return staleMessage ? (
    <Tag tone="warning">{staleMessage}</Tag>
  ) : (
    <Tag tone="success" icon={radioOutline}>
      {t('tracking.live')}
    </Tag>
  );
}

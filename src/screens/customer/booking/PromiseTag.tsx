import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';

export function PromiseTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag icon="flash" tone="warning" label={t('booking.promise.badge')} className="shrink self-start" />;
}

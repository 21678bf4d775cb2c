import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Notice } from './Notice';

/** The failure of one part of a page. It has no button when `onRetry` is undefined. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const retryButton = onRetry && (
    <Button variant="outline" size="small" className="my-2" onClick={() => onRetry()}>
      {t('common.retry')}
    </Button>
  );
  return (
    <Notice tone="error" action={retryButton}>
      {message}
    </Notice>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { StandalonePage } from './StandalonePage';

/** The error boundary. A reload also recovers from a chunk that a new release has replaced. */
export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StandalonePage title={t('common.crash.title')}>
      <EmptyState artwork="state-error" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button onClick={() => window.location.reload()}>{t('common.crash.action')}</Button>
      </EmptyState>
    </StandalonePage>
  );
}

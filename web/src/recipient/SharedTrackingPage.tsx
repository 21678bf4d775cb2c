import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { SplashPage } from '../app/SplashPage';
import { StandalonePage } from '../app/StandalonePage';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { SharedTrackingView } from './SharedTrackingView';
import { isLinkExpired, useSharedTracking } from './useSharedTracking';

function SharedTrackingState({ token }: { token: string }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { data: tracking, error, errorUpdateCount, isFetching, refetch } = useSharedTracking(token);

  if (isLinkExpired(error)) {
    return (
      <StandalonePage title={t('web:recipient.expiredTitle')}>
        <EmptyState
          artwork="state-no-orders"
          title={t('web:recipient.expiredTitle')}
          message={t('web:recipient.expiredMessage')}
        />
      </StandalonePage>
    );
  }
  if (tracking) {
    return <SharedTrackingView tracking={tracking} isOutdated={error !== null} />;
  }
  if (errorUpdateCount === 0) {
    return <SplashPage />;
  }
  return (
    <StandalonePage title={t('common.loadFailed')}>
      <EmptyState artwork="state-offline" title={t('common.loadFailed')} message={t('web:recipient.loadFailedMessage')}>
        <Button isLoading={isFetching} onClick={() => refetch()}>
          {t('common.retry')}
        </Button>
      </EmptyState>
    </StandalonePage>
  );
}

/**
 * The public page behind a tracking link. To load neither Auth nor Firestore, it has no client,
 * and this directory imports components by file instead of through their index.
 */
export function SharedTrackingPage(): ReactElement {
  const { token = '' } = useParams();
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <SharedTrackingState token={token} />
    </QueryClientProvider>
  );
}

import { joinLoadables } from '@oriole/client/core';
import { useMarket } from '@oriole/client/markets';
import { useJob } from '@oriole/client/orders';
import { uuidSchema, type Job, type Market } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { EmptyState, LinkButton, PageTitle, QueryState } from '../../components';
import { paths } from '../paths';

export interface JobViewProps {
  job: Job;
  market: Market;
}

function OrderNotFound(): ReactElement {
  const { t } = useTranslation('web');
  const title = t('orderNotFound.title');
  return (
    <EmptyState artwork="state-no-driver" title={title} message={t('orderNotFound.message')}>
      <PageTitle title={title} />
      <LinkButton to={paths.orders}>{t('orderNotFound.action')}</LinkButton>
    </EmptyState>
  );
}

interface RequestedJobProps {
  skeleton: ReactNode;
  children: (props: JobViewProps) => ReactNode;
}

/** Loads the order whose id is in the page's address, with its market. */
export function RequestedJob({ skeleton, children }: RequestedJobProps): ReactElement {
  const orderId = uuidSchema.safeParse(useParams().orderId).data ?? null;
  const jobQuery = useJob(orderId);
  const marketQuery = useMarket(jobQuery.data?.order.marketId);
  const query = joinLoadables(jobQuery, marketQuery, (job, market) => ({ job, market }));

  // The rules deny a missing order as they deny another customer's.
  if (orderId === null || jobQuery.error?.code === 'permission_denied') {
    return <OrderNotFound />;
  }
  return (
    <QueryState query={query} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}

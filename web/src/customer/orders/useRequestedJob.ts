import { joinLoadables, type Loadable } from '@oriole/client/core';
import { useMarket } from '@oriole/client/markets';
import { useJob } from '@oriole/client/orders';
import { DomainError, uuidSchema, type Job, type Market } from '@oriole/domain';
import { useParams } from 'react-router';

export interface JobViewProps {
  job: Job;
  market: Market;
}

/** The order whose id is in the page's address, with its market. */
export function useRequestedJob(): Loadable<JobViewProps> {
  const { orderId } = useParams();
  const validOrderId = uuidSchema.safeParse(orderId).data ?? null;
  const jobQuery = useJob(validOrderId);
  const marketQuery = useMarket(jobQuery.data?.order.marketId);
  const query = joinLoadables(jobQuery, marketQuery, (job, market) => ({ job, market }));
  return validOrderId ? query : { ...query, error: new DomainError('not_found', `orderId ${orderId} is not a UUID`) };
}

import { useLiveDocument } from '@oriole/client/core';
import { collectionPaths, type SupportRequest } from '@oriole/domain';
import type { ReactElement } from 'react';
import { EmptyState, QueryState, SkeletonList, Tabs } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { REQUEST_PARAM } from '../paths';
import { MarketScope, useScopedMarket } from '../shared/MarketScope';
import { useIdParam, useTabParam } from '../shared/useUrlParam';
import { appendQueueCount, useWorkQueueCount } from '../shared/workQueues';
import { RequestList } from './RequestList';
import { RequestThread } from './RequestThread';

const STATUSES = ['open', 'answered', 'closed'] as const;

function SelectedRequest({ requestId }: { requestId: string | null }): ReactElement {
  const t = useStaffTranslate();
  const request = useLiveDocument<SupportRequest>(requestId && `${collectionPaths.supportRequests}/${requestId}`);
  return (
    <QueryState
      query={requestId ? request : { ...request, data: null }}
      skeleton={<SkeletonList className="px-desktop-gutter" />}
    >
      {(data) =>
        data ? (
          <MarketScope marketId={data.marketId}>
            <RequestThread key={data.id} request={data} />
          </MarketScope>
        ) : (
          <EmptyState
            artwork="state-review-pending"
            title={t('staff:support.selectTitle')}
            message={t('staff:support.selectMessage')}
          />
        )
      }
    </QueryState>
  );
}

export function SupportPage(): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const [status, selectStatus] = useTabParam(STATUSES);
  const [requestId, selectRequest] = useIdParam(REQUEST_PARAM);
  const openCount = useWorkQueueCount('support', market);
  const options = STATUSES.map((value) => ({
    value,
    label: appendQueueCount(t(`staff:support.statuses.${value}`), value === 'open' ? openCount : 0),
  }));

  return (
    <ConsolePage title={t('staff:pages.support')} contentClassName="flex">
      <Tabs
        label={t('staff:pages.support')}
        options={options}
        value={status}
        onChange={selectStatus}
        className="flex w-order-list shrink-0 flex-col border-r"
        listClassName="!gap-1.5 border-b px-4 py-3 [&>*]:px-3"
        panelClassName="min-h-0 flex-1 overflow-y-auto"
      >
        <RequestList status={status} selectedRequestId={requestId} onSelect={selectRequest} />
      </Tabs>
      <div className="flex min-w-0 flex-1 flex-col">
        <SelectedRequest requestId={requestId} />
      </div>
    </ConsolePage>
  );
}

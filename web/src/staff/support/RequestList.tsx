import { joinDetails } from '@oriole/client/formatting';
import { collectionPaths, type SupportRequest } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { EmptyState, LoadMoreButton, QueryState, SkeletonList } from '../../components';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { SelectableRow } from '../shared/SelectableRow';
import { UserName } from '../shared/users';
import { useStaffList } from '../shared/useStaffList';

interface RequestListProps {
  status: SupportRequest['status'];
  selectedRequestId: string | null;
  onSelect: (requestId: string) => void;
}

function RequestSummary({ request }: { request: SupportRequest }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const fallbackText = t(request.kind === 'refused_action' ? 'staff:alerts.refused_action' : 'staff:support.erased');
  return (
    <>
      <span className="flex items-baseline justify-between gap-2">
        <span className="truncate font-bold">
          <UserName userId={request.userId} />
        </span>
        <span className="shrink-0 text-caption text-muted">{formatters.formatDayAndTime(request.updatedAt)}</span>
      </span>
      <span className="block truncate">{request.messages.at(-1)?.text ?? fallbackText}</span>
      <span className="block text-caption text-muted">
        {joinDetails(t(`staff:people.roles.${request.userRole}`), request.orderReference)}
      </span>
    </>
  );
}

export function RequestList({ status, selectedRequestId, onSelect }: RequestListProps): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const requests = useStaffList<SupportRequest>({
    queryKey: ['staffSupportRequests', market.id, status],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.supportRequests),
        where('marketId', '==', market.id),
        where('status', '==', status),
      ),
    orderField: 'updatedAt',
    // The longest wait is answered first.
    direction: status === 'open' ? 'asc' : 'desc',
  });

  return (
    <QueryState query={requests} skeleton={<SkeletonList rowCount={6} className="px-4" />}>
      {(data) =>
        data.length === 0 ? (
          <EmptyState
            artwork="state-delivered"
            title={t(`staff:support.empty.${status}`)}
            message={t('staff:support.emptyMessage')}
          />
        ) : (
          <div className="pb-4">
            {data.map((request) => (
              <SelectableRow
                key={request.id}
                isSelected={request.id === selectedRequestId}
                onSelect={() => onSelect(request.id)}
              >
                <RequestSummary request={request} />
              </SelectableRow>
            ))}
            <LoadMoreButton list={requests} />
          </div>
        )
      }
    </QueryState>
  );
}

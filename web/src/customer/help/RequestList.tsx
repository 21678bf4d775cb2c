import { useErrorMessage } from '@oriole/client/formatting';
import { useSupportRequests } from '@oriole/client/support';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { LoadMoreButton, QueryState, RetryNotice, SkeletonList, Tag } from '../../components';
import { paths } from '../paths';

const STATUS_TONES = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function RequestList({ selectedRequestId }: { selectedRequestId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const list = useSupportRequests();
  const getErrorMessage = useErrorMessage();

  // The conversation beside this list already shows the full error state.
  if (list.error && !list.data) {
    return <RetryNotice message={getErrorMessage(list.error)} onRetry={list.refetch} />;
  }
  return (
    <QueryState query={list} skeleton={<SkeletonList rowCount={2} />}>
      {(requests) => (
        <div className="space-y-2">
          {requests.length === 0 && (
            <p className="rounded-card bg-surface p-4 text-secondary">{t('support.noRequests')}</p>
          )}
          {requests.map(({ id, orderReference, status, messages }) => (
            <Link
              key={id}
              to={paths.supportRequest(id)}
              aria-current={id === selectedRequestId}
              className={clsx(
                'flex items-center gap-3 rounded-card border px-4 py-3 transition hover:bg-surface-selected',
                id === selectedRequestId && 'border-brand bg-surface-selected',
              )}
            >
              <div className="min-w-0 flex-1">
                <p className="font-semibold">
                  {orderReference
                    ? t('support.orderSubject', { reference: orderReference })
                    : t('support.generalSubject')}
                </p>
                <p className="truncate text-secondary">{messages.at(-1)?.text}</p>
              </div>
              <Tag tone={STATUS_TONES[status]}>{t(`support.status.${status}`)}</Tag>
            </Link>
          ))}
          <LoadMoreButton list={list} />
        </div>
      )}
    </QueryState>
  );
}

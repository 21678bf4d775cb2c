import { isConnectionError, type Loadable } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import type { DomainError } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

export function ErrorState({ error, onRetry }: { error: DomainError; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = isConnectionError(error);

  return (
    <div role="alert" className="flex flex-1">
      <EmptyState
        artwork={isOffline ? 'state-offline' : 'state-error'}
        title={t(isOffline ? 'common.offline.stateTitle' : 'common.loadFailed')}
        message={getErrorMessage(error)}
      >
        <Button onClick={() => onRetry()}>{t('common.retry')}</Button>
      </EmptyState>
    </div>
  );
}

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data when there is any, even beside an error; otherwise the error or the skeleton. */
export function QueryState<Data>({ query, skeleton = <SkeletonList />, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

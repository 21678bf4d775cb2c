import type { Loadable } from '@oriole/client/core';
import type { ReactElement } from 'react';
import { QueryState, Screen, SkeletonList } from '@/components';

interface LoadingScreenProps {
  query: Pick<Loadable<unknown>, 'error' | 'refetch'>;
  surface?: 'light' | 'dark';
  onBack?: () => void;
}

/** A skeleton, or the error with Retry, in place of a screen whose data has not arrived. */
export function LoadingScreen({ query: { error, refetch }, ...screenProps }: LoadingScreenProps): ReactElement {
  return (
    <Screen hasOfflineBanner={false} contentClassName="pt-6" {...screenProps}>
      <QueryState query={{ data: undefined, error, refetch }} skeleton={<SkeletonList variant="card" rowCount={3} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

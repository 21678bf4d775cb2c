import { useFormatters } from '@oriole/client/formatting';
import type { Fare, Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../components';

export function TotalPrice({ fare, market }: { fare: Fare | null; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  return (
    <div role="status" className="min-w-44">
      <p className="text-caption text-muted">{t('catalog.fare.total')}</p>
      {fare ? (
        <p className="text-title tabular-nums">
          {formatAmount(fare.total)}
          {fare.discount > 0 && (
            <s className="ml-2 text-body-small font-normal text-muted">{formatAmount(fare.fareSubtotal)}</s>
          )}
        </p>
      ) : (
        <Skeleton className="mt-1 h-6 w-24" />
      )}
    </div>
  );
}

import { joinDetails } from '@oriole/client/formatting';
import { isActiveState } from '@oriole/domain';
import { helpBuoyOutline, printOutline, repeat } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { Button, LinkButton, PageTitle, SkeletonList } from '../../components';
import { BookAgainButton } from '../orders/BookAgainButton';
import { RequestedJob, type JobViewProps } from '../orders/RequestedJob';
import { paths } from '../paths';
import { RatingCard } from './RatingCard';
import { Receipt } from './Receipt';

const PAGE_CLASSES = 'mx-auto w-full max-w-5xl px-desktop-gutter py-8';

function OrderReceipt({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { order } = job;

  if (isActiveState(order.state)) {
    return <Navigate to={paths.order(order.id)} replace />;
  }
  return (
    <div
      className={`${PAGE_CLASSES} grid grid-cols-1 items-start gap-6 lg:grid-cols-[minmax(0,1fr)_20rem] print:block print:p-0`}
    >
      <PageTitle title={joinDetails(t('orders.receipt.title'), order.reference)} />
      <Receipt job={job} market={market} />
      <div className="flex flex-col gap-2 print:hidden">
        {order.state === 'completed' && order.driver && (
          <div className="mb-2">
            <RatingCard order={order} driverName={order.driver.name} />
          </div>
        )}
        <BookAgainButton job={job} to={paths.book} icon={repeat}>
          {t('orders.receipt.bookAgain')}
        </BookAgainButton>
        <Button variant="secondary" icon={printOutline} onClick={() => window.print()}>
          {t('web:receipt.print')}
        </Button>
        <LinkButton to={paths.orderHelp(order.id)} variant="outline" icon={helpBuoyOutline}>
          {t('orders.receipt.getHelp')}
        </LinkButton>
      </div>
    </div>
  );
}

export function ReceiptPage(): ReactElement {
  return (
    <RequestedJob skeleton={<SkeletonList rowCount={6} className={PAGE_CLASSES} />}>
      {(props) => <OrderReceipt {...props} />}
    </RequestedJob>
  );
}

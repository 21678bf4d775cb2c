import { isActiveState, isJobState } from '@oriole/domain';
import { chevronBack, helpBuoyOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { LinkButton, MapLayout, MapLayoutSkeleton, PageTitle } from '../../components';
import { RequestedJob, type JobViewProps } from '../orders/RequestedJob';
import { paths } from '../paths';
import { LivePanel } from './LivePanel';
import { TrackingMap } from './TrackingMap';
import { UnfulfilledPanel } from './UnfulfilledPanel';
import { WaitingPanel } from './WaitingPanel';

function TrackingPanel(props: JobViewProps): ReactElement {
  const { state, driverId } = props.job.order;
  if (isJobState(state)) {
    return <LivePanel key={driverId} {...props} />;
  }
  return isActiveState(state) ? <WaitingPanel {...props} /> : <UnfulfilledPanel {...props} />;
}

function OrderTracking({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { order } = job;
  const title = t('tracking.title', { reference: order.reference });

  if (!isActiveState(order.state) && order.pickedUpAt !== null) {
    return <Navigate to={paths.receipt(order.id)} replace />;
  }
  return (
    <MapLayout map={<TrackingMap job={job} market={market} />}>
      <PageTitle title={title} />
      <div className="flex items-center justify-between gap-2 border-b px-2.5 py-2">
        <LinkButton to={paths.orders} variant="ghost" size="small" icon={chevronBack} className="!pl-2">
          {t('orders.title')}
        </LinkButton>
        <h1 className="text-body font-bold">{title}</h1>
        <LinkButton to={paths.orderHelp(order.id)} variant="ghost" size="small" icon={helpBuoyOutline}>
          {t('common.help')}
        </LinkButton>
      </div>
      <TrackingPanel job={job} market={market} />
    </MapLayout>
  );
}

export function TrackingPage(): ReactElement {
  return <RequestedJob skeleton={<MapLayoutSkeleton />}>{(props) => <OrderTracking {...props} />}</RequestedJob>;
}

import { useIsOnline } from '@oriole/client/core';
import { canCustomerCancel, type Job } from '@oriole/domain';
import { shareOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton, PanelFooter } from '../../components';
import { paths } from '../paths';
import { CancelDialog } from './CancelDialog';
import { ShareDialog } from './ShareDialog';

export function OrderActions({ job: { order, stops } }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<'share' | 'cancel' | null>(null);
  const openDropoffs = stops.filter(({ kind, doneAt }) => kind === 'dropoff' && doneAt === null);

  return (
    <PanelFooter>
      <div className="grid auto-cols-fr gap-2 sm:grid-flow-col">
        {openDropoffs.length > 0 && (
          <Button variant="secondary" icon={shareOutline} disabled={!isOnline} onClick={() => setOpenDialog('share')}>
            {t('tracking.share.action')}
          </Button>
        )}
        {canCustomerCancel(order.state) ? (
          <Button variant="destructive" disabled={!isOnline} onClick={() => setOpenDialog('cancel')}>
            {t('tracking.cancel.action')}
          </Button>
        ) : (
          <LinkButton to={paths.orderHelp(order.id)} variant="outline">
            {t('tracking.contactSupport')}
          </LinkButton>
        )}
      </div>
      {openDialog === 'share' && <ShareDialog dropoffs={openDropoffs} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'cancel' && <CancelDialog orderId={order.id} onClose={() => setOpenDialog(null)} />}
    </PanelFooter>
  );
}

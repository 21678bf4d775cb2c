import { canReturnToMatching, isActiveState, type Order } from '@oriole/domain';
import { call, chatbubbleEllipses, swapHorizontal } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Button, LinkButton } from '../../components';
import { useStaffTranslate } from '../locales';
import { ActionDialog } from '../shared/actionDialogs';
import { CancelOrderDialog } from './CancelOrderDialog';
import { OrderChat } from './OrderChat';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const t = useStaffTranslate();
  const [dialog, setDialog] = useState<'chat' | 'rematch' | 'cancel' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const hasHadDriver = order.driverId !== null || order.matchingAttempt > 1;

  return (
    <>
      <div className="flex flex-wrap gap-2 px-5 py-4 shadow-footer empty:hidden [&>*]:grow [&>*]:basis-2/5 [&>*]:px-3">
        {order.driver?.phone && (
          <LinkButton variant="secondary" icon={call} to={`tel:${order.driver.phone}`}>
            {t('staff:order.callDriver')}
          </LinkButton>
        )}
        {hasHadDriver && (
          <Button variant="secondary" icon={chatbubbleEllipses} onClick={() => setDialog('chat')}>
            {t('staff:order.viewChat')}
          </Button>
        )}
        {canReturnToMatching(order.state) && (
          <Button variant="secondary" icon={swapHorizontal} onClick={() => setDialog('rematch')}>
            {t('staff:rematch.action')}
          </Button>
        )}
        {isActiveState(order.state) && (
          <Button variant="destructive" onClick={() => setDialog('cancel')}>
            {t('staff:cancel.action')}
          </Button>
        )}
      </div>
      {dialog === 'chat' && <OrderChat order={order} onClose={closeDialog} />}
      {dialog === 'cancel' && <CancelOrderDialog order={order} onClose={closeDialog} />}
      {dialog === 'rematch' && (
        <ActionDialog
          name="rematchOrder"
          input={{ orderId: order.id }}
          title={t('staff:rematch.title')}
          description={t('staff:rematch.description')}
          confirmLabel={t('staff:rematch.action')}
          successMessage={t('staff:rematch.done')}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

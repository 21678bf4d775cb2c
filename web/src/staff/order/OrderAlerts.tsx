import { DISMISSIBLE_ORDER_ALERTS, type Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../components';
import { useStaffTranslate } from '../locales';
import { useStaffAction } from '../shared/useStaffAction';

export function OrderAlerts({ order }: { order: Order }): ReactElement | null {
  const t = useStaffTranslate();
  const dismissal = useStaffAction('dismissOrderAlerts', t('staff:order.alertsDismissed'));
  if (order.alerts.length === 0) {
    return null;
  }
  const dismissButton = order.alerts.some((alert) => DISMISSIBLE_ORDER_ALERTS.includes(alert)) && (
    <Button
      variant="outline"
      size="small"
      className="-mr-1.5 my-2"
      isLoading={dismissal.isLoading}
      onClick={() => dismissal.run({ orderId: order.id })}
    >
      {t('staff:order.dismiss')}
    </Button>
  );

  return (
    <Notice tone="error" action={dismissButton}>
      <ul className="space-y-1.5">
        {order.alerts.map((alert) => (
          <li key={alert}>{t(`staff:alerts.${alert}`)}</li>
        ))}
      </ul>
      {dismissal.error && <p className="mt-1 font-normal">{dismissal.error}</p>}
    </Notice>
  );
}

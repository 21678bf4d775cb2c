import type { ReactElement } from 'react';
import { ORDER_PARAM } from '../paths';
import { useIdParam } from './useUrlParam';
import { TEXT_LINK_CLASSES } from './users';

/** Opens the order's panel beside the current page. */
export function OrderLink({ orderId, reference }: { orderId: string; reference: string }): ReactElement {
  const [, selectOrder] = useIdParam(ORDER_PARAM);
  return (
    <button type="button" className={TEXT_LINK_CLASSES} onClick={() => selectOrder(orderId)}>
      {reference}
    </button>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { OrderPanel } from '../order/OrderPanel';
import { ORDER_PARAM } from '../paths';
import { useIdParam } from '../shared/useUrlParam';
import { PageHeader } from './PageHeader';

interface ConsolePageProps {
  title: string;
  /** Replaces the padding and the scrolling, for a page that is made of columns. */
  contentClassName?: string;
  children: ReactNode;
}

/** The header, the content, and the panel of the order that the address names. */
export function ConsolePage({
  title,
  contentClassName = 'overflow-y-auto p-desktop-gutter',
  children,
}: ConsolePageProps): ReactElement {
  const [orderId, selectOrder] = useIdParam(ORDER_PARAM);
  return (
    <>
      <PageHeader title={title} />
      <div className="flex min-h-0 flex-1">
        <div className={`relative min-w-0 flex-1 ${contentClassName}`}>{children}</div>
        {orderId && <OrderPanel orderId={orderId} onClose={() => selectOrder(null)} />}
      </div>
    </>
  );
}

import { useLiveQuery } from '@oriole/client/core';
import {
  collectionPaths,
  findRefusedCashRefusal,
  type ImagePath,
  type Order,
  type RefusedAction,
} from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { Section, StoredImage } from '../../components';
import { useStaffTranslate, type StaffTranslate } from '../locales';
import { FactList, type Fact } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { UserName } from '../shared/users';
import { describeStopAt } from './orderDescriptions';
import { RefusedCash } from './RefusedCash';

const EVENT_TYPES = {
  arrive: 'arrived',
  pick_up: 'picked_up',
  complete_stop: 'stop_completed',
  fail_stop: 'stop_failed',
} as const;

function listImages(action: RefusedAction['action'], t: StaffTranslate): { path: ImagePath | null; label: string }[] {
  switch (action.type) {
    case 'arrive':
      return [];
    case 'pick_up':
      return [{ path: action.purchase?.receipt ?? null, label: t('orders.receipt.purchaseReceipt') }];
    case 'complete_stop':
      return [
        { path: action.signature, label: t('staff:refused.signature') },
        { path: action.photo, label: t('staff:refused.photo') },
      ];
    case 'fail_stop':
      return [{ path: action.photo, label: t('staff:refused.photo') }];
  }
}

interface RefusedActionCardProps {
  order: Order;
  refusal: RefusedAction;
  canPostCash: boolean;
}

function RefusedActionCard({ order, refusal, canPostCash }: RefusedActionCardProps): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const { action, errorCode, cashAmount } = refusal;
  // The shared error messages address the driver, so staff have their own wording.
  const cause = t(`staff:refused.causes.${errorCode}`, { defaultValue: t('staff:refused.causes.invalid_input') });
  const facts: Fact[] = [
    { label: t('staff:refused.cause'), value: cause },
    { label: t('staff:people.roles.driver'), value: <UserName userId={refusal.driverId} /> },
    { label: t('staff:refused.occurredAt'), value: formatters.formatDayAndTime(refusal.occurredAt) },
    { label: t('staff:refused.cash'), value: cashAmount > 0 && formatters.formatAmount(cashAmount) },
    {
      label: t('staff:order.purchaseCost'),
      value: action.type === 'pick_up' && action.purchase && formatters.formatAmount(action.purchase.cost),
    },
    { label: t('staff:refused.signer'), value: action.type === 'complete_stop' && action.signerName },
    {
      label: t('staff:fields.reasonLabel'),
      value: action.type === 'fail_stop' && t(`catalog.failureReasons.${action.reason}`),
    },
    { label: t('staff:refused.note'), value: action.type === 'fail_stop' && action.note },
  ];
  const stop = describeStopAt(order, action.type === 'pick_up' ? 0 : action.stopSeq, t);

  return (
    <li className="space-y-2 rounded-inset border p-3">
      <p className="font-semibold">{t(`staff:events.${EVENT_TYPES[action.type]}`, { stop })}</p>
      <FactList facts={facts} />
      <div className="flex gap-2 empty:hidden">
        {listImages(action, t).map(
          ({ path, label }) => path && <StoredImage key={label} path={path} label={label} className="h-16 w-24" />,
        )}
      </div>
      <RefusedCash refusal={refusal} canPost={canPostCash} />
    </li>
  );
}

/** The steps that a driver took and the server refused, with the proof and the cash that they reported. */
export function RefusedActions({ order }: { order: Order }): ReactElement | null {
  const t = useStaffTranslate();
  const { data: refusals = [] } = useLiveQuery<RefusedAction>({
    queryKey: ['refusedActions', order.id],
    createQuery: (firestore) =>
      query(collection(firestore, collectionPaths.refusedActions), where('orderId', '==', order.id)),
  });
  if (refusals.length === 0) {
    return null;
  }
  return (
    <Section title={t('staff:refused.title')}>
      <ol className="space-y-2">
        {refusals
          .toSorted((a, b) => a.occurredAt - b.occurredAt)
          .map((refusal) => (
            <RefusedActionCard
              key={refusal.id}
              order={order}
              refusal={refusal}
              canPostCash={findRefusedCashRefusal(refusal, order, refusals) === null}
            />
          ))}
      </ol>
    </Section>
  );
}

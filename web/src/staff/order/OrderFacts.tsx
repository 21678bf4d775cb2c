import { describeAddOnDetails } from '@oriole/client/booking';
import { useLiveDocument, useLiveQuery } from '@oriole/client/core';
import { joinDetails } from '@oriole/client/formatting';
import { collectionPaths, type Order, type Rating, type SupportRequest } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Section } from '../../components';
import { useStaffTranslate } from '../locales';
import { staffPaths } from '../paths';
import { FactList, type Fact } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { PhoneLink, TEXT_LINK_CLASSES, useUser } from '../shared/users';
import { describeCancelReason } from './orderDescriptions';

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const customerPhone = useUser(order.customerId)?.phone;
  const rating = useLiveDocument<Rating>(
    order.ratingStars === null ? null : `${collectionPaths.ratings}/${order.id}`,
  ).data;
  const { data: requests = [] } = useLiveQuery<SupportRequest>({
    queryKey: ['orderSupportRequests', order.id],
    createQuery: (firestore) =>
      query(collection(firestore, collectionPaths.supportRequests), where('orderId', '==', order.id)),
  });

  const requestLinks = requests.map(({ id, userRole, status }) => (
    <Link key={id} to={staffPaths.supportRequest(id)} className={`block py-0.5 ${TEXT_LINK_CLASSES}`}>
      {joinDetails(t(`staff:people.roles.${userRole}`), t(`staff:support.statuses.${status}`))}
    </Link>
  ));
  const facts: Fact[] = [
    { label: t('staff:people.roles.customer'), value: customerPhone && <PhoneLink phone={customerPhone} /> },
    { label: t('staff:pages.support'), value: requestLinks.length > 0 && requestLinks },
    { label: t('staff:order.scheduledAt'), value: order.scheduledAt && formatters.formatDayAndTime(order.scheduledAt) },
    {
      label: t('staff:columns.vehicle'),
      value: joinDetails(formatters.localize(order.vehicleName), formatters.formatDistance(order.distanceM)),
    },
    { label: t('staff:order.goods'), value: t(`catalog.categories.${order.category}`) },
    { label: t('staff:order.proof'), value: order.podRequired && t('staff:order.signatureRequired') },
    ...describeAddOnDetails(order, t, formatters).map(({ addOnId, text }) => ({
      label: t(`catalog.addOns.${addOnId}`),
      value: text,
    })),
    { label: t('staff:order.cancelReason'), value: describeCancelReason(order, t) },
    {
      label: t('staff:columns.rating'),
      value: rating && joinDetails(t('orders.rating.stars', { count: rating.stars }), rating.comment),
    },
  ];

  return (
    <Section title={t('staff:order.details')}>
      <FactList facts={facts} />
    </Section>
  );
}

import { useOrder } from '@oriole/client/orders';
import type { Driver } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Section, StoredImage } from '../../components';
import { useStaffTranslate } from '../locales';
import { MEMORY_ONLY } from '../shared/cacheOptions';
import { FactList } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { OrderLink } from '../shared/OrderLink';
import { DriverRating, DriverVehicle, TrainingTag } from './driverSummaries';

const DOCUMENT_KINDS = ['licence', 'identity'] as const;

export function DriverDocuments({ driver }: { driver: Driver }): ReactElement {
  const t = useStaffTranslate();
  return (
    <Section title={t('staff:drivers.documents.title')} className="min-w-0 flex-[2] basis-[32rem]">
      <div className="grid grid-cols-2 gap-4">
        {DOCUMENT_KINDS.map((kind) => {
          const path = driver.docs.find((documentPath) => documentPath.includes(`-${kind}`));
          const label = t(`staff:drivers.documents.${kind}`);
          return (
            <figure key={kind}>
              {path ? (
                <StoredImage path={path} label={label} className="aspect-[3/2] w-full" />
              ) : (
                <p className="flex aspect-[3/2] items-center justify-center rounded-inset border border-dashed border-control-border text-muted">
                  {t('staff:drivers.documents.missing')}
                </p>
              )}
              <figcaption className="mt-2 font-medium">{label}</figcaption>
            </figure>
          );
        })}
      </div>
    </Section>
  );
}

export function DriverFacts({ driver }: { driver: Driver }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const activeOrder = useOrder(driver.activeOrderId, MEMORY_ONLY).data;
  const facts = [
    { label: t('staff:columns.vehicle'), value: <DriverVehicle driver={driver} /> },
    { label: t('staff:drivers.training.title'), value: <TrainingTag driver={driver} /> },
    {
      label: t('staff:drivers.currentJob'),
      value: activeOrder && <OrderLink orderId={activeOrder.id} reference={activeOrder.reference} />,
    },
    { label: t('staff:columns.rating'), value: driver.rating !== null && <DriverRating driver={driver} /> },
    { label: t('staff:drivers.city'), value: formatters.localize(market.name) },
    { label: t('staff:drivers.joinedAt'), value: formatters.formatDay(driver.createdAt) },
    {
      label: t('staff:drivers.submittedAt'),
      value: driver.submittedAt && formatters.formatDayAndTime(driver.submittedAt),
    },
  ];
  return (
    <Section title={t('staff:order.details')}>
      <FactList
        facts={facts}
        className="divide-y rounded-card border px-4 [&>div]:!mt-0 [&>div]:min-h-touch-target [&>div]:items-center"
      />
    </Section>
  );
}

import { useLiveDocument } from '@oriole/client/core';
import { collectionPaths, documentIdSchema, type Driver } from '@oriole/domain';
import { chevronBack } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { Avatar, EmptyState, LinkButton, Notice, QueryState } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { staffPaths } from '../paths';
import { MarketScope } from '../shared/MarketScope';
import { PhoneLink, useUser, useUserName } from '../shared/users';
import { DriverDocuments, DriverFacts } from './DriverApplication';
import { DriverLedger } from './DriverLedger';
import { DriverStatusTag } from './DriverStatusTag';
import { ReviewActions } from './ReviewActions';

function DriverProfile({ driver }: { driver: Driver }): ReactElement {
  const t = useStaffTranslate();
  const user = useUser(driver.userId);
  const name = useUserName(driver.userId);
  const isActive = user?.status === 'active';
  // A deleted account can leave a debt to an applicant who has never worked under this one.
  const hasLedger = driver.applicationState === 'accepted' || driver.balance !== 0;

  return (
    <div className="mt-4 space-y-section">
      <div className="flex flex-wrap items-center gap-4">
        <Avatar name={user?.name ?? ''} className="!size-16 text-title-small" />
        <div className="min-w-0 flex-1 basis-64">
          <div className="mb-1 flex items-center gap-3">
            <h2 className="truncate text-title">{name || t('common.loading')}</h2>
            <DriverStatusTag driver={driver} />
          </div>
          <PhoneLink phone={user?.phone} />
        </div>
        {isActive && <ReviewActions driver={driver} name={name} />}
      </div>
      {driver.reviewReason && (
        <Notice tone={driver.status === 'suspended' ? 'error' : 'warning'}>
          {t(driver.status === 'suspended' ? 'staff:review.suspendedBecause' : 'staff:review.returnedBecause', {
            reason: driver.reviewReason,
          })}
        </Notice>
      )}
      <div className="flex flex-wrap items-start gap-section">
        {hasLedger ? (
          <DriverLedger driver={driver} name={name} canSettle={isActive} />
        ) : (
          <DriverDocuments driver={driver} />
        )}
        <div className="min-w-0 flex-1 basis-96 space-y-section">
          <DriverFacts driver={driver} />
          {hasLedger && <DriverDocuments driver={driver} />}
        </div>
      </div>
    </div>
  );
}

export function DriverPage(): ReactElement {
  const t = useStaffTranslate();
  const driverId = documentIdSchema.safeParse(useParams().driverId).data;
  const driver = useLiveDocument<Driver>(driverId ? `${collectionPaths.drivers}/${driverId}` : null);

  return (
    <ConsolePage title={t('staff:pages.drivers')}>
      <LinkButton variant="outline" size="small" icon={chevronBack} className="!pl-2.5" to={staffPaths.drivers}>
        {t('staff:drivers.back')}
      </LinkButton>
      <QueryState query={driverId ? driver : { ...driver, data: null }}>
        {(data) =>
          data ? (
            <MarketScope marketId={data.marketId}>
              <DriverProfile key={data.userId} driver={data} />
            </MarketScope>
          ) : (
            <EmptyState
              artwork="state-no-driver"
              title={t('staff:drivers.notFound.title')}
              message={t('staff:drivers.notFound.message')}
            />
          )
        }
      </QueryState>
    </ConsolePage>
  );
}

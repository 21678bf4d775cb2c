import type { Driver } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { Tabs, type ArtworkName, type TableColumn } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { staffPaths } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';
import { PagedTable } from '../shared/PagedTable';
import { UserSummary } from '../shared/users';
import { useTabParam } from '../shared/useUrlParam';
import { appendQueueCount, useWorkQueueCount } from '../shared/workQueues';
import { DriverStatusTag } from './DriverStatusTag';
import { DriverRating, DriverVehicle, TrainingTag } from './driverSummaries';
import { DRIVER_TABS, useDriverList, type DriverTab } from './useDriverList';

const EMPTY_ARTWORK: Record<DriverTab, ArtworkName> = {
  review: 'state-review-pending',
  approved: 'state-no-driver',
  owing: 'state-empty-wallet',
  incomplete: 'state-review-pending',
  suspended: 'state-suspended',
};

function useDriverColumns(tab: DriverTab): TableColumn<Driver>[] {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const applicationColumns: TableColumn<Driver>[] = [
    { header: t('staff:drivers.training.title'), renderCell: (driver) => <TrainingTag driver={driver} /> },
    {
      header: t(tab === 'review' ? 'staff:drivers.submittedAt' : 'staff:drivers.joinedAt'),
      isNumeric: true,
      renderCell: ({ submittedAt, createdAt }) =>
        formatters.formatDayAndTime(tab === 'review' ? (submittedAt ?? createdAt) : createdAt),
    },
  ];
  const workColumns: TableColumn<Driver>[] = [
    { header: t('staff:columns.rating'), renderCell: (driver) => <DriverRating driver={driver} /> },
    {
      header: t('earnings.balance.title'),
      isNumeric: true,
      className: 'font-semibold',
      renderCell: ({ balance }) => (
        <span className={balance < 0 ? 'text-error' : undefined}>{formatters.formatAmount(balance)}</span>
      ),
    },
  ];
  return [
    {
      header: t('staff:people.roles.driver'),
      renderCell: ({ userId }) => (
        <Link to={staffPaths.driver(userId)} className="block w-fit rounded-inset">
          <UserSummary userId={userId} />
        </Link>
      ),
    },
    { header: t('staff:columns.vehicle'), renderCell: (driver) => <DriverVehicle driver={driver} /> },
    { header: t('staff:columns.status'), renderCell: (driver) => <DriverStatusTag driver={driver} /> },
    ...(tab === 'review' || tab === 'incomplete' ? applicationColumns : workColumns),
  ];
}

export function DriversPage(): ReactElement {
  const t = useStaffTranslate();
  const navigate = useNavigate();
  const { market } = useScopedMarket();
  const [tab, selectTab] = useTabParam(DRIVER_TABS);
  const drivers = useDriverList(market, tab);
  const columns = useDriverColumns(tab);
  const applicationCount = useWorkQueueCount('applications', market);
  const options = DRIVER_TABS.map((value) => ({
    value,
    label: appendQueueCount(t(`staff:drivers.tabs.${value}`), value === 'review' ? applicationCount : 0),
  }));

  return (
    <ConsolePage title={t('staff:pages.drivers')}>
      <Tabs label={t('staff:pages.drivers')} options={options} value={tab} onChange={selectTab} panelClassName="mt-4">
        <PagedTable
          label={t(`staff:drivers.tabs.${tab}`)}
          list={drivers}
          columns={columns}
          getRowKey={({ userId }) => userId}
          onRowClick={({ userId }) => void navigate(staffPaths.driver(userId))}
          emptyState={{
            artwork: EMPTY_ARTWORK[tab],
            title: t(`staff:drivers.empty.${tab}.title`),
            message: t(`staff:drivers.empty.${tab}.message`),
          }}
        />
      </Tabs>
    </ConsolePage>
  );
}

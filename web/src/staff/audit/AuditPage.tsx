import { usePagedQuery } from '@oriole/client/core';
import { collectionPaths, type AuditLogEntry } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import { useState, type ReactElement } from 'react';
import { Select, type TableColumn } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { PagedTable } from '../shared/PagedTable';
import { UserName } from '../shared/users';
import { AuditDetails, AuditTarget } from './auditCells';
import { describeAuditAction, STAFF_ACTION_NAMES } from './auditDescriptions';

export function AuditPage(): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const [actionName, setActionName] = useState('all');
  const entries = usePagedQuery<AuditLogEntry>({
    queryKey: ['auditLog', actionName],
    createQuery: (firestore) =>
      query(
        collection(firestore, collectionPaths.auditLog),
        ...(actionName === 'all' ? [] : [where('callableName', '==', actionName)]),
      ),
    orderField: 'createdAt',
  });

  const options = [
    { value: 'all', label: t('staff:audit.allActions') },
    ...STAFF_ACTION_NAMES.map((value) => ({ value, label: t(`staff:audit.actions.${value}`) })),
  ];
  const columns: TableColumn<AuditLogEntry>[] = [
    {
      header: t('common.time'),
      className: 'whitespace-nowrap',
      renderCell: ({ createdAt }) => formatters.formatDayAndTime(createdAt),
    },
    {
      header: t('staff:people.roles.staff'),
      className: 'max-w-44 truncate',
      renderCell: ({ staffId }) => <UserName userId={staffId} />,
    },
    {
      header: t('staff:audit.action'),
      className: 'whitespace-nowrap',
      renderCell: (entry) => describeAuditAction(entry, t),
    },
    { header: t('staff:audit.target'), className: 'max-w-52', renderCell: (entry) => <AuditTarget entry={entry} /> },
    {
      header: t('staff:order.details'),
      className: 'w-full min-w-56 text-secondary',
      renderCell: (entry) => <AuditDetails entry={entry} />,
    },
  ];

  return (
    <ConsolePage title={t('staff:pages.audit')}>
      <div className="mb-4 flex items-center justify-between gap-4">
        <Select
          label={t('staff:audit.action')}
          isLabelHidden
          className="shrink-0"
          options={options}
          value={actionName}
          onValueChange={setActionName}
        />
        <p className="text-secondary">{t('staff:audit.intro', { city: formatters.localize(market.name) })}</p>
      </div>
      <PagedTable
        label={t('staff:pages.audit')}
        list={entries}
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={{
          artwork: 'state-review-pending',
          title: t('staff:audit.emptyTitle'),
          message: t('staff:audit.emptyMessage'),
        }}
      />
    </ConsolePage>
  );
}

import { useDeleteAccount, useOpenBalanceRows } from '@oriole/client/account';
import { useCallableQuery } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import type { OpenBalance } from '@oriole/domain';
import { archiveOutline, trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  Dialog,
  EmptyState,
  Icon,
  LinkButton,
  Notice,
  QueryState,
  Section,
  SkeletonList,
} from '../../components';
import { paths } from '../paths';

const CONSEQUENCES = [
  { key: 'erased', icon: trashOutline },
  { key: 'kept', icon: archiveOutline },
] as const;

function OpenBalances({ openBalances }: { openBalances: OpenBalance[] }): ReactElement {
  const { t } = useTranslation();
  const rows = useOpenBalanceRows(openBalances);
  return (
    <Section title={t('profile.deletion.openBalance')} className="rounded-card bg-surface-selected p-4">
      <dl className="space-y-1">
        {rows.map(({ key, label, amountText }) => (
          <div key={key} className="flex items-baseline justify-between gap-4">
            <dt className="text-secondary">{label}</dt>
            <dd className="text-body font-bold tabular-nums">{amountText}</dd>
          </div>
        ))}
      </dl>
      <p className="mt-2 text-secondary">{t('profile.deletion.settlementHint')}</p>
    </Section>
  );
}

/** On success, `AccountApp` replaces the whole page with the outcome. */
function DeletionForm({ openBalances }: { openBalances: OpenBalance[] }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { mutate, error, isPending } = useDeleteAccount();

  return (
    <div className="space-y-4">
      {openBalances.length > 0 && <OpenBalances openBalances={openBalances} />}
      {CONSEQUENCES.map(({ key, icon }) => (
        <div key={key} className="flex gap-3">
          <span className="flex size-10 shrink-0 items-center justify-center rounded-pill bg-surface-muted">
            <Icon icon={icon} />
          </span>
          <div>
            <p className="font-semibold">{t(`profile.deletion.${key}Title`)}</p>
            <p className="text-secondary">{t(`profile.deletion.${key}`)}</p>
          </div>
        </div>
      ))}
      <Checkbox
        label={t('profile.deletion.acknowledge')}
        checked={isAcknowledged}
        onChange={({ target }) => setIsAcknowledged(target.checked)}
      />
      {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
      <Button
        variant="destructive"
        className="w-full"
        disabled={!isAcknowledged}
        isLoading={isPending}
        onClick={() => mutate()}
      >
        {t('profile.deletion.submit')}
      </Button>
    </div>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  // A cached summary could show a balance that has changed since.
  const summary = useCallableQuery('getDeletionSummary', {}, { gcTime: 0 });

  return (
    <Dialog title={t('profile.deletion.action')} description={t('profile.deletion.title')} onClose={onClose}>
      <QueryState query={summary} skeleton={<SkeletonList rowCount={3} />}>
        {({ hasActiveOrder, openBalances }) =>
          hasActiveOrder ? (
            <EmptyState
              artwork="state-no-orders"
              title={t('profile.deletion.blockedTitle')}
              message={t('errors.account_has_active_order')}
              className="!p-0"
            >
              <LinkButton to={paths.orders} onClick={onClose}>
                {t('orders.title')}
              </LinkButton>
            </EmptyState>
          ) : (
            <DeletionForm openBalances={openBalances} />
          )
        }
      </QueryState>
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandalonePage } from '../app/StandalonePage';
import { Button, CopyButton, EmptyState } from '../components';
import { useSignOut } from './useSignOut';

function SettlementReference({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation();
  const label = t('profile.deletion.reference');
  return (
    <div className="mb-4 w-full rounded-card bg-surface-selected p-4 text-secondary">
      <p>{label}</p>
      <p className="my-1 flex items-center justify-center gap-3 text-title text-foreground">
        {reference}
        <CopyButton label={label} text={reference} />
      </p>
      <p>{t('profile.deletion.referenceHint')}</p>
    </div>
  );
}

/** `settlementReference` is null when the account left no money open. */
export function DeletedAccountPage({ settlementReference }: { settlementReference: string | null }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const title = t('profile.deletion.doneTitle');
  return (
    <StandalonePage title={title}>
      <EmptyState artwork="state-delivered" title={title} message={t('profile.deletion.doneMessage')}>
        {settlementReference && <SettlementReference reference={settlementReference} />}
        <Button onClick={signOut}>{t('common.done')}</Button>
      </EmptyState>
    </StandalonePage>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandalonePage } from '../app/StandalonePage';
import { Button, EmptyState } from '../components';
import { useSignOut } from './useSignOut';

export function DriverAccountPage(): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const signOut = useSignOut();
  const title = t('web:account.driverTitle');
  return (
    <StandalonePage title={title}>
      <EmptyState artwork="state-off-duty" title={title} message={t('web:account.driverMessage')}>
        <Button onClick={signOut}>{t('profile.signOut.action')}</Button>
      </EmptyState>
    </StandalonePage>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandalonePage } from '../app/StandalonePage';
import { Button, EmptyState, type ArtworkName } from '../components';
import { useSignOut } from './useSignOut';

function SignOutPage(props: { artwork: ArtworkName; title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <StandalonePage title={props.title}>
      <EmptyState {...props}>
        <Button onClick={signOut}>{t('profile.signOut.action')}</Button>
      </EmptyState>
    </StandalonePage>
  );
}

export function DriverAccountPage(): ReactElement {
  const { t } = useTranslation('web');
  return <SignOutPage artwork="state-off-duty" title={t('account.driverTitle')} message={t('account.driverMessage')} />;
}

export function DeletedAccountPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignOutPage
      artwork="state-suspended"
      title={t('profile.deletion.doneTitle')}
      message={t('profile.deletion.doneMessage')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, useOpenUrl } from '@/components';
import { useServices } from '@/services';
import { useSignOut } from '../useSignOut';

export function StaffAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const openUrl = useOpenUrl();
  const url = `${useServices().settings.webAppUrl}/staff`;

  const footer = (
    <>
      <Button label={t('auth.staff.open')} onPress={() => openUrl(url)} />
      <Button variant="ghost" label={t('profile.signOut.action')} onPress={signOut} />
    </>
  );
  return (
    <Screen surface="dark" hasOfflineBanner={false} footer={footer}>
      <EmptyState artwork="reviewPending" title={t('auth.staff.title')} message={t('auth.staff.message', { url })} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ListGroup, ListRow, showToast } from '@/components';
import { useCommonNavigation } from '@/routes/types';
import { useSignOut } from '../useSignOut';

export function AccountExitSection({ blockedReason }: { blockedReason: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCommonNavigation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function startSignOut(): void {
    if (blockedReason) {
      showToast({ tone: 'error', title: t('profile.signOut.blockedTitle'), message: blockedReason });
    } else {
      setIsConfirming(true);
    }
  }

  function startDeletion(): void {
    if (blockedReason) {
      showToast({ tone: 'error', title: t('profile.deletion.blockedTitle'), message: blockedReason });
    } else {
      navigation.navigate('DeleteAccount');
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow icon="log-out-outline" title={t('profile.signOut.action')} trailing={null} onPress={startSignOut} />
        <ListRow
          icon="trash-outline"
          title={t('profile.deletion.action')}
          trailing={null}
          isDestructive
          onPress={startDeletion}
        />
      </ListGroup>
      <Dialog
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={() => {
          setIsConfirming(false);
          signOut();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

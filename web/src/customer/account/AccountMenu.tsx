import { useCurrentUser } from '@oriole/client/core';
import { formatInternationalPhone } from '@oriole/domain';
import { createOutline, logOutOutline, trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveProfile } from '../../auth/useSaveProfile';
import { useSignOut } from '../../auth/useSignOut';
import { Avatar, LanguageActions, Menu, MenuAction } from '../../components';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { EditNameDialog } from './EditNameDialog';

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();
  const { name = '', phone = '' } = useCurrentUser().data ?? {};
  const [openDialog, setOpenDialog] = useState<'name' | 'deletion' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <Menu label={t('profile.title')} trigger={<Avatar name={name} />} triggerClassName="hover:brightness-95">
        <div className="max-w-72 px-3 py-2">
          <p className="truncate text-body font-bold">{name}</p>
          <p className="text-muted">{formatInternationalPhone(phone)}</p>
        </div>
        <MenuAction icon={createOutline} onSelect={() => setOpenDialog('name')}>
          {t('profile.editName')}
        </MenuAction>
        <div className="my-1.5 border-y py-1.5">
          <LanguageActions onSelect={(language) => saveProfile({ language })} />
        </div>
        <MenuAction icon={logOutOutline} onSelect={signOut}>
          {t('profile.signOut.action')}
        </MenuAction>
        <MenuAction icon={trashOutline} onSelect={() => setOpenDialog('deletion')}>
          {t('profile.deletion.action')}
        </MenuAction>
      </Menu>
      {openDialog === 'name' && <EditNameDialog name={name} onClose={closeDialog} />}
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}

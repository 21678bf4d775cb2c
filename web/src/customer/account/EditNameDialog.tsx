import { useNameForm, useUpdateProfile } from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import { TEXT_LIMITS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ConfirmDialog, TextField, useDiscardGuard } from '../../components';

export function EditNameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { register, handleSubmit, formState } = useNameForm(name);
  const { mutate, error, isPending } = useUpdateProfile();
  const { requestClose, discardDialog } = useDiscardGuard(formState.isDirty, onClose);

  function handleSaved(): void {
    toast.success(t('profile.nameSaved'));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('profile.editName')}
      description={t('auth.name.customerMessage')}
      confirmLabel={t('common.save')}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={handleSubmit((changes) => mutate(changes, { onSuccess: handleSaved }))}
      onClose={requestClose}
    >
      <TextField
        label={t('auth.name.label')}
        autoComplete="name"
        data-autofocus
        maxLength={TEXT_LIMITS.name}
        error={formState.errors.name && t('auth.name.required')}
        {...register('name')}
      />
      {discardDialog}
    </ConfirmDialog>
  );
}

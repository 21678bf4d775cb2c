import { useNameForm, useSelectRole } from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import { TEXT_LIMITS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../components';
import { AuthLayout } from './AuthLayout';
import { useSignOut } from './useSignOut';

/** A first sign-in on the web creates a customer. Drivers register in the phone app. */
export function NamePage(): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const selectRole = useSelectRole();
  const { register, handleSubmit, formState } = useNameForm('');
  const requestError = selectRole.error && getErrorMessage(selectRole.error);

  return (
    <AuthLayout
      title={t('auth.name.title')}
      message={t('auth.name.customerMessage')}
      accessory={
        <Button variant="ghost" size="small" onClick={signOut}>
          {t('profile.signOut.action')}
        </Button>
      }
      onSubmit={handleSubmit(({ name }) => selectRole.mutate({ role: 'customer', name }))}
    >
      <TextField
        label={t('auth.name.label')}
        autoComplete="name"
        autoFocus
        maxLength={TEXT_LIMITS.name}
        error={formState.errors.name ? t('auth.name.required') : requestError}
        {...register('name')}
      />
      <Button type="submit" size="large" className="w-full" isLoading={selectRole.isPending}>
        {t('auth.name.submit')}
      </Button>
      <p className="text-center text-caption text-dark-muted">{t('web:account.driverRegistration')}</p>
    </AuthLayout>
  );
}

import { useNameForm, useSelectRole } from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '@/components';
import type { AuthScreenProps } from '@/routes/types';
import { NameField } from '../NameField';

export function NameEntryScreen({ navigation, route }: AuthScreenProps<'NameEntry'>): ReactElement {
  const { t } = useTranslation();
  const { role } = route.params;
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, formState } = useNameForm('');
  const { mutate, error, isPending, isSuccess } = useSelectRole();
  const createAccount = (): void => void handleSubmit(({ name }) => mutate({ role, name }))();

  return (
    <Screen
      surface="dark"
      title={t('auth.role.header')}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      footer={
        <Button
          label={error ? t('common.retry') : t('auth.name.submit')}
          isLoading={isPending || isSuccess}
          onPress={createAccount}
        />
      }
    >
      <Text role="heading" variant="title" className="mt-2">
        {t('auth.name.title')}
      </Text>
      <Text tone="muted" className="mb-6 mt-1.5">
        {t(`auth.name.${role}Message`)}
      </Text>
      <NameField control={control} isInvalid={Boolean(formState.errors.name)} onSubmit={createAccount} />
      {error && <Notice tone="error" message={getErrorMessage(error)} className="mt-4" />}
    </Screen>
  );
}

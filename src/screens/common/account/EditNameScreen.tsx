import { useNameForm, useUpdateProfile } from '@oriole/client/account';
import { useCurrentUser } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, showToast, useDiscardGuard } from '@/components';
import type { CommonScreenProps } from '@/routes/types';
import { NameField } from '../NameField';

export function EditNameScreen({ navigation }: CommonScreenProps<'EditName'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, formState } = useNameForm(useCurrentUser().data?.name ?? '');
  const { mutate, error, isPending, isSuccess } = useUpdateProfile();
  const discardDialog = useDiscardGuard(formState.isDirty && !isSuccess);

  const saveName = (): void =>
    void handleSubmit((changes) =>
      mutate(changes, { onSuccess: () => showToast({ tone: 'success', message: t('profile.nameSaved') }) }),
    )();

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={t('profile.editName')}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      contentClassName="gap-4"
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={saveName} />}
    >
      <NameField control={control} isInvalid={Boolean(formState.errors.name)} onSubmit={saveName} />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {discardDialog}
    </Screen>
  );
}

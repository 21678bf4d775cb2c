import type { NameForm } from '@oriole/client/account';
import { TEXT_LIMITS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components';

interface NameFieldProps {
  control: NameForm['control'];
  isInvalid: boolean;
  onSubmit: () => void;
}

export function NameField({ control, isInvalid, onSubmit }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('auth.name.label')}
      error={isInvalid ? t('auth.name.required') : null}
      maxLength={TEXT_LIMITS.name}
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}

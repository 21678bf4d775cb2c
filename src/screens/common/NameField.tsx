import { zodResolver } from '@hookform/resolvers/zod';
import { personNameSchema, TEXT_LIMITS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components';

const nameFormSchema = z.object({ name: personNameSchema });
type NameForm = UseFormReturn<z.infer<typeof nameFormSchema>>;

export function useNameForm(name: string): NameForm {
  return useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });
}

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

import {
  PHONE_COUNTRIES,
  resolvePhoneCountry,
  useRequestCode,
  type SentCode,
  type TypedPhone,
} from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import { isTransientError } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { useServices } from '../app/services';
import { Button, LanguageMenu, Select, TextField } from '../components';
import { AuthLayout } from './AuthLayout';

const COUNTRY_OPTIONS = PHONE_COUNTRIES.map(({ countryCode, callingCode }) => ({
  value: countryCode,
  label: `${countryCode} +${callingCode}`,
}));

function ConsentNote(): ReactElement {
  const { termsUrl, privacyUrl } = useServices();
  const createLink = (url: string): ReactElement => (
    <a href={url} target="_blank" rel="noreferrer" className="text-inverse underline" />
  );
  return (
    <p className="text-center text-caption text-dark-muted">
      <Trans
        i18nKey="auth.phone.consent"
        components={{ terms: createLink(termsUrl), privacy: createLink(privacyUrl) }}
      />
    </p>
  );
}

export function PhoneForm({ onSent }: { onSent: (sentCode: SentCode) => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: requestCode, isPending, error, reset } = useRequestCode();
  const { register, handleSubmit } = useForm<TypedPhone>({
    defaultValues: { countryCode: resolvePhoneCountry(new Intl.Locale(navigator.language).region), phoneText: '' },
  });

  return (
    <AuthLayout
      title={t('auth.phone.title')}
      message={t('auth.phone.message')}
      accessory={<LanguageMenu />}
      onSubmit={handleSubmit((typedPhone) => requestCode(typedPhone, { onSuccess: onSent }))}
    >
      <div className="flex items-start gap-2 text-body">
        <Select
          label={t('common.countryCode')}
          isLabelHidden
          className="w-36 shrink-0"
          options={COUNTRY_OPTIONS}
          {...register('countryCode')}
        />
        <TextField
          label={t('auth.phone.label')}
          isLabelHidden
          placeholder={t('auth.phone.label')}
          type="tel"
          autoComplete="tel-national"
          autoFocus
          className="flex-1"
          error={error && getErrorMessage(error)}
          {...register('phoneText', { onChange: () => error && reset() })}
        />
      </div>
      <Button type="submit" size="large" className="w-full" isLoading={isPending}>
        {t(error && isTransientError(error) ? 'common.retry' : 'auth.phone.submit')}
      </Button>
      <ConsentNote />
    </AuthLayout>
  );
}

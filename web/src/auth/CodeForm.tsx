import { useCodeEntry, type SentCode } from '@oriole/client/account';
import { formatCountdown } from '@oriole/client/formatting';
import { formatInternationalPhone, SIGN_IN_CODE_LENGTH } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Button, LanguageMenu, Notice, TextField } from '../components';
import { AuthLayout } from './AuthLayout';

export function CodeForm({
  sentCode,
  onChangeNumber,
}: {
  sentCode: SentCode;
  onChangeNumber: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(sentCode);
  const [code, setCode] = useState('');
  const isLocked = entry.lockRemainingMs > 0;
  const isWaitingToResend = entry.resendRemainingMs > 0;

  function verifyCode(typedCode: string): void {
    if (typedCode.length === SIGN_IN_CODE_LENGTH && !entry.isVerifying) {
      entry.verifyCode(typedCode, () => setCode(''));
    }
  }

  function handleChange(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits !== code) {
      verifyCode(digits);
    }
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      message={
        <>
          {t('auth.code.sentTo')} <b className="text-inverse">{formatInternationalPhone(sentCode.phone)}</b>
        </>
      }
      accessory={<LanguageMenu />}
      onSubmit={() => verifyCode(code)}
    >
      {isLocked ? (
        <Notice tone="error">
          <b className="block">{t('auth.code.lockedTitle')}</b>
          <span aria-live="off">{t('auth.code.lockedMessage', { time: formatCountdown(entry.lockRemainingMs) })}</span>
        </Notice>
      ) : (
        <>
          <TextField
            label={t('auth.code.label')}
            isLabelHidden
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            placeholder={'·'.repeat(SIGN_IN_CODE_LENGTH)}
            className="[&_input]:h-otp-cell [&_input]:text-center [&_input]:text-title [&_input]:tracking-[0.5em]"
            value={code}
            error={entry.errorMessage}
            onChange={({ target }) => handleChange(target.value)}
          />
          <Button
            type="submit"
            size="large"
            className="w-full"
            isLoading={entry.isVerifying}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
          >
            {t(entry.canRetry ? 'common.retry' : 'auth.code.submit')}
          </Button>
        </>
      )}
      <div className="-mx-4 flex justify-between">
        <Button variant="ghost" size="small" onClick={onChangeNumber}>
          {t('auth.code.changeNumber')}
        </Button>
        {!isLocked && (
          <Button
            variant="ghost"
            size="small"
            className="tabular-nums disabled:!text-dark-muted disabled:!opacity-100"
            isLoading={entry.isResending}
            disabled={isWaitingToResend}
            onClick={() => entry.resendCode(() => toast.success(t('auth.code.resent')))}
          >
            {isWaitingToResend
              ? t('auth.code.resendIn', { time: formatCountdown(entry.resendRemainingMs) })
              : t('auth.code.resend')}
          </Button>
        )}
      </div>
    </AuthLayout>
  );
}

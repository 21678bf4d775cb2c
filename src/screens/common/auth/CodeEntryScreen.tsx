import { useCodeEntry } from '@oriole/client/account';
import { formatInternationalPhone, SIGN_IN_CODE_LENGTH } from '@oriole/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, Screen, showToast, Text, TextButton } from '@/components';
import type { AuthScreenProps } from '@/routes/types';
import { useServices } from '@/services';
import { CodeInput, type CodeInputHandle } from './CodeInput';
import { LockoutScreen } from './LockoutScreen';
import { ResendCountdown } from './ResendCountdown';

export function CodeEntryScreen({ navigation, route }: AuthScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const codeInput = useRef<CodeInputHandle>(null);
  const [code, setCode] = useState('');
  const entry = useCodeEntry(route.params);

  function verifyCode(typedCode: string): void {
    entry.verifyCode(typedCode, () => {
      haptics.play('error');
      setCode('');
      codeInput.current?.clear();
    });
  }

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    if (typedCode.length === SIGN_IN_CODE_LENGTH && !entry.isVerifying) {
      verifyCode(typedCode);
    }
  }

  function resendCode(): void {
    entry.resendCode(() => {
      codeInput.current?.clear();
      showToast({ tone: 'success', message: t('auth.code.resent') });
    });
  }

  if (entry.lockRemainingMs > 0) {
    return <LockoutScreen remainingMs={entry.lockRemainingMs} onBack={navigation.goBack} />;
  }

  const submitButton = (
    <Button
      label={entry.canRetry ? t('common.retry') : t('auth.code.submit')}
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      isLoading={entry.isVerifying}
      onPress={() => verifyCode(code)}
    />
  );

  return (
    <Screen
      surface="dark"
      title={t('auth.code.header')}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      footer={submitButton}
    >
      <Text role="heading" variant="title" className="mt-6 text-center">
        {t('auth.code.title')}
      </Text>
      <View className="mb-5 min-h-10 flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text tone="muted">{t('auth.code.sentTo')}</Text>
        <Text weight="medium">{formatInternationalPhone(route.params.phone)}</Text>
        <TextButton
          label={t('common.change')}
          accessibilityLabel={t('auth.code.changeNumber')}
          onPress={navigation.goBack}
          className="ml-1"
        />
      </View>
      <CodeInput
        ref={codeInput}
        code={code}
        onChange={changeCode}
        hasError={entry.errorMessage !== null && code === ''}
      />
      <FieldError message={entry.errorMessage} className="mt-3" />
      <View className="mt-7">
        <ResendCountdown remainingMs={entry.resendRemainingMs} isResending={entry.isResending} onResend={resendCode} />
      </View>
    </Screen>
  );
}

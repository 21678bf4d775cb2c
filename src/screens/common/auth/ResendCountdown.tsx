import { formatCountdown } from '@oriole/client/formatting';
import { SIGN_IN_RESEND_DELAY_MS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DrainingBar, Text, TextButton } from '@/components';

interface ResendCountdownProps {
  remainingMs: number;
  isResending: boolean;
  onResend: () => void;
}

export function ResendCountdown({ remainingMs, isResending, onResend }: ResendCountdownProps): ReactElement {
  const { t } = useTranslation();
  const countdown = t('auth.code.resendIn', { time: formatCountdown(remainingMs) });
  return (
    <View>
      <DrainingBar remainingMs={remainingMs} totalMs={SIGN_IN_RESEND_DELAY_MS} label={countdown} />
      <View className="min-h-touch-target flex-row items-center justify-between gap-3">
        <Text variant="bodySmall" tone="muted" className="shrink">
          {t('auth.code.notReceived')}
        </Text>
        {remainingMs > 0 ? (
          <Text variant="bodySmall" weight="medium" isTabular>
            {countdown}
          </Text>
        ) : (
          <TextButton label={t('auth.code.resend')} isDisabled={isResending} onPress={onResend} />
        )}
      </View>
    </View>
  );
}

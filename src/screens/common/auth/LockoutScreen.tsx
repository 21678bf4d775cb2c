import { formatCountdown } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, useAnnouncement } from '@/components';

/** Replaces the code input while too many wrong codes lock the number. */
export function LockoutScreen({ remainingMs, onBack }: { remainingMs: number; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('auth.code.lockedTitle'));
  return (
    <Screen
      surface="dark"
      title={t('auth.code.header')}
      onBack={onBack}
      hasOfflineBanner={false}
      footer={<Button variant="secondary" label={t('auth.code.changeNumber')} onPress={onBack} />}
    >
      <EmptyState
        artwork="suspended"
        title={t('auth.code.lockedTitle')}
        message={t('auth.code.lockedMessage', { time: formatCountdown(remainingMs) })}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SuccessTick, Text, useAnnouncement } from '@/components';
import { ApplicationScreen } from './ApplicationScreen';

export function ApplicationApprovedScreen({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('onboarding.approved.title'));

  return (
    <ApplicationScreen footer={<Button label={t('onboarding.approved.action')} onPress={onContinue} />}>
      <View className="grow items-center justify-center gap-2">
        <SuccessTick size={180} />
        <Text role="heading" variant="title">
          {t('onboarding.approved.title')}
        </Text>
        <Text tone="secondary" className="text-center">
          {t('onboarding.approved.message')}
        </Text>
      </View>
    </ApplicationScreen>
  );
}

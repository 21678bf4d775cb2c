import { useDeletionResult } from '@oriole/client/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Screen, SuccessTick, Text } from '@/components';
import { useServices } from '@/services';
import { useSignOut } from '../useSignOut';

function SettlementReference({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Card variant="selected" className="items-center gap-1">
      <Text variant="bodySmall" tone="secondary">
        {t('profile.deletion.reference')}
      </Text>
      <Text variant="title" selectable>
        {reference}
      </Text>
      <Text variant="bodySmall" tone="secondary" className="text-center">
        {t('profile.deletion.referenceHint')}
      </Text>
      <Button
        variant="inverse"
        size="small"
        icon="share-outline"
        label={t('profile.deletion.shareReference')}
        onPress={() => void links.share(t('profile.deletion.referenceMessage', { reference }))}
        className="mt-2"
      />
    </Card>
  );
}

export function AccountDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const reference = useDeletionResult()?.settlementReference;

  return (
    <Screen
      hasOfflineBanner={false}
      contentClassName="justify-center gap-6"
      footer={<Button label={t('common.done')} onPress={signOut} />}
    >
      <View className="items-center gap-2">
        <SuccessTick />
        <Text role="heading" variant="title" className="text-center">
          {t('profile.deletion.doneTitle')}
        </Text>
        <Text tone="secondary" className="text-center">
          {t('profile.deletion.doneMessage')}
        </Text>
      </View>
      {reference ? <SettlementReference reference={reference} /> : null}
    </Screen>
  );
}

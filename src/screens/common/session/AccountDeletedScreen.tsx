import { useDeletionResult } from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, Screen, SuccessTick, Text, TextButton } from '@/components';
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
  const getErrorMessage = useErrorMessage();
  const { data: result, error, refetch } = useDeletionResult();
  const isLoading = !result && !error;

  return (
    <Screen
      hasOfflineBanner={false}
      contentClassName="justify-center gap-6"
      footer={<Button label={t('common.done')} isLoading={isLoading} onPress={signOut} />}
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
      {result?.settlementReference ? <SettlementReference reference={result.settlementReference} /> : null}
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          accessory={<TextButton label={t('common.retry')} onPress={refetch} />}
        />
      )}
    </Screen>
  );
}

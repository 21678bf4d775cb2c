import { useDeleteAccount } from '@oriole/client/account';
import { useCallableQuery } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import type { OpenBalance } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Checkbox,
  EmptyState,
  IconBadge,
  Notice,
  QueryState,
  Screen,
  SkeletonList,
  Text,
  type IconName,
} from '@/components';
import type { CommonScreenProps } from '@/routes/types';
import { OpenBalancesCard } from './OpenBalancesCard';

function Consequence({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <IconBadge name={icon} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="bodySmall" tone="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

function DeletionForm({ openBalances }: { openBalances: OpenBalance[] }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { mutate, error, isPending, isSuccess } = useDeleteAccount();

  return (
    <View className="grow gap-5 pt-2">
      <Text role="heading" variant="title">
        {t('profile.deletion.title')}
      </Text>
      {openBalances.length > 0 && <OpenBalancesCard openBalances={openBalances} />}
      <Consequence
        icon="trash-outline"
        title={t('profile.deletion.erasedTitle')}
        message={t('profile.deletion.erased')}
      />
      <Consequence
        icon="archive-outline"
        title={t('profile.deletion.keptTitle')}
        message={t('profile.deletion.kept')}
      />
      <View className="mt-auto gap-3">
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        <Checkbox label={t('profile.deletion.acknowledge')} isChecked={isAcknowledged} onChange={setIsAcknowledged} />
        <Button
          variant="destructive"
          label={t('profile.deletion.submit')}
          isDisabled={!isAcknowledged}
          isLoading={isPending || isSuccess}
          onPress={() => mutate()}
        />
      </View>
    </View>
  );
}

export function DeleteAccountScreen({ navigation }: CommonScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  // A cached summary could show a balance that has changed since.
  const summary = useCallableQuery('getDeletionSummary', {}, { gcTime: 0 });

  return (
    <Screen title={t('profile.deletion.action')} onBack={navigation.goBack}>
      <QueryState query={summary} skeleton={<SkeletonList rowCount={2} variant="card" />}>
        {({ hasActiveOrder, openBalances }) =>
          hasActiveOrder ? (
            <EmptyState
              artwork="parcels"
              title={t('profile.deletion.blockedTitle')}
              message={t('errors.account_has_active_order')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          ) : (
            <DeletionForm openBalances={openBalances} />
          )
        }
      </QueryState>
    </Screen>
  );
}

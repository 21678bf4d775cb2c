import { useClient, useRequestId } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { RELEASE_REASONS, type ReleaseReason } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, RadioRow, showToast, Text } from '@/components';
import { useDriverContext } from '../DriverContext';

/** A release is not queued: the customer needs another driver now, so the driver must know whether it arrived. */
export function ReleaseJobForm({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useClient();
  const { getRequestId } = useRequestId();
  const getErrorMessage = useErrorMessage();
  const { session } = useDriverContext();
  const [selectedReason, setSelectedReason] = useState<ReleaseReason | null>(null);
  // The server would refuse an action that arrives after the release.
  const hasUnsentActions = session.unsentActionCount > 0;

  const release = useMutation({
    mutationFn: async (reason: ReleaseReason) => {
      await callFunction('releaseJob', { actionId: getRequestId(orderId), orderId, reason });
      await session.closeJob(orderId);
      showToast({ tone: 'success', message: t('jobs.release.done') });
    },
  });

  return (
    <View className="gap-3">
      <Text tone="secondary">{t('jobs.release.hint')}</Text>
      <View role="radiogroup">
        {RELEASE_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`jobs.release.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      {hasUnsentActions && <Notice message={t('jobs.release.waitForQueue')} />}
      {release.error && <Notice tone="error" message={getErrorMessage(release.error)} />}
      <Button
        variant="destructive"
        label={t('jobs.release.confirm')}
        isDisabled={selectedReason === null || hasUnsentActions}
        isLoading={release.isPending}
        onPress={() => selectedReason && release.mutate(selectedReason)}
      />
    </View>
  );
}

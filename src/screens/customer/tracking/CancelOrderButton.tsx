import { useCallableMutation, useIsOnline } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { CANCEL_REASONS, type CancelReason } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ModalSheet, Notice, RadioRow, Text } from '@/components';

export function CancelOrderButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const cancelOrder = useCallableMutation('cancelOrder');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reason, setReason] = useState<CancelReason | null>(null);
  const closeSheet = (): void => setIsSheetVisible(false);

  const footer = (
    <View className="gap-2">
      {cancelOrder.error && <Notice tone="error" message={getErrorMessage(cancelOrder.error)} />}
      <Button
        variant="destructive"
        label={t('tracking.cancel.confirm')}
        isDisabled={reason === null}
        isLoading={cancelOrder.isPending}
        onPress={() => reason && cancelOrder.mutate({ orderId, reason }, { onSuccess: closeSheet })}
      />
      <Button variant="ghost" label={t('tracking.cancel.keep')} onPress={closeSheet} />
    </View>
  );

  return (
    <>
      <Button
        variant="secondary"
        label={t('tracking.cancel.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet isVisible={isSheetVisible} title={t('tracking.cancel.title')} onClose={closeSheet} footer={footer}>
        <Text variant="bodySmall" tone="secondary">
          {t('tracking.cancel.free')}
        </Text>
        <View role="radiogroup">
          {CANCEL_REASONS.map((option) => (
            <RadioRow
              key={option}
              label={t(`catalog.cancelReasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

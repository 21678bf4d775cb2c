import { joinDetails, useErrorMessage } from '@oriole/client/formatting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconBadge, ModalSheet, Notice, Text } from '@/components';
import { useDriverContext } from '../DriverContext';

/** Stays until the driver has read which actions the server refused, and why. */
export function RefusedActionsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { market, formatters, session } = useDriverContext();
  const getErrorMessage = useErrorMessage(market);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [firstRefusal] = session.refusedActions;

  if (!firstRefusal) {
    return null;
  }
  const title = t('jobs.queue.refusedTitle', { count: session.refusedActions.length });

  function acknowledgeRefusals(): void {
    setIsSheetVisible(false);
    void session.dismissRefusals();
  }

  return (
    <>
      <Notice
        tone="error"
        title={title}
        message={getErrorMessage({ code: firstRefusal.errorCode })}
        accessory={
          <Button size="small" variant="inverse" label={t('jobs.queue.view')} onPress={() => setIsSheetVisible(true)} />
        }
      />
      <ModalSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('jobs.queue.acknowledge')} onPress={acknowledgeRefusals} />}
      >
        <Text tone="secondary" className="mb-2">
          {t('jobs.queue.refusedMessage')}
        </Text>
        {session.refusedActions.map(({ id, action, stopTitle, orderReference, occurredAt, errorCode }) => (
          <View key={id} accessible className="flex-row gap-3 py-2">
            <IconBadge name="close" tone="error" size={32} />
            <View className="flex-1">
              <Text weight="semibold">{joinDetails(t(`jobs.queue.actions.${action.type}`), stopTitle)}</Text>
              <Text variant="bodySmall" tone="error">
                {getErrorMessage({ code: errorCode })}
              </Text>
              <Text variant="caption" tone="muted">
                {joinDetails(orderReference, formatters.formatDayAndTime(occurredAt))}
              </Text>
            </View>
          </View>
        ))}
      </ModalSheet>
    </>
  );
}

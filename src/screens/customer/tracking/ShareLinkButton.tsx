import { useCallableMutation, useIsOnline } from '@oriole/client/core';
import { colors } from '@oriole/client/design';
import { useErrorMessage } from '@oriole/client/formatting';
import type { Job } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, Icon, ListRow, ModalSheet, Notice, StopBadge, Text } from '@/components';
import { useServices } from '@/services';

/** Longer than the fade of a closing modal, during which iOS presents nothing else. */
const SHEET_CLOSE_DELAY_MS = 500;

export function ShareLinkButton({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { links, settings } = useServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const createLink = useCallableMutation('createTrackingLink');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openDropoffs = job.stops.filter(({ kind, doneAt }) => kind === 'dropoff' && doneAt === null);
  const pendingSeq = createLink.isPending ? createLink.variables.stopSeq : null;

  /**
   * The sheet closes first, because the order can end while the user shares. If a modal unmounts beneath the
   * system's share sheet, iOS dismisses only the share sheet, and the empty modal blocks every touch.
   */
  function openShareSheet({ token }: { token: string }): void {
    const message = t('tracking.share.message', { url: `${settings.webAppUrl}/track/${token}` });
    setIsSheetVisible(false);
    setTimeout(() => void links.share(message), SHEET_CLOSE_DELAY_MS);
  }

  function shareLink(stopSeq: number): void {
    if (pendingSeq === null) {
      createLink.mutate({ orderId: job.order.id, stopSeq }, { onSuccess: openShareSheet });
    }
  }

  if (openDropoffs.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="muted"
        size="compact"
        icon="share-outline"
        label={t('tracking.share.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet isVisible={isSheetVisible} title={t('tracking.share.title')} onClose={() => setIsSheetVisible(false)}>
        <Text variant="bodySmall" tone="secondary">
          {t('tracking.share.explanation')}
        </Text>
        {createLink.error && <Notice tone="error" message={getErrorMessage(createLink.error)} />}
        {openDropoffs.map((stop) => (
          <ListRow
            key={stop.id}
            leading={<StopBadge kind="dropoff" number={stop.seq} />}
            title={stop.contactName}
            subtitle={stop.title}
            trailing={
              stop.seq === pendingSeq ? (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.light.text} />
              ) : (
                <Icon name="share-outline" />
              )
            }
            onPress={() => shareLink(stop.seq)}
          />
        ))}
      </ModalSheet>
    </>
  );
}

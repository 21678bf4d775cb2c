import { joinLoadables } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { useCurrentMarket } from '@oriole/client/markets';
import { useSupportThread } from '@oriole/client/support';
import { TEXT_LIMITS } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  EmptyState,
  FieldError,
  IconButton,
  QueryState,
  Screen,
  SkeletonList,
  TextField,
  useDiscardGuard,
} from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import type { CommonScreenProps } from '@/routes/types';
import { SupportMessages } from './SupportMessages';

export function SupportThreadScreen({ navigation, route }: CommonScreenProps<'SupportThread'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const thread = useSupportThread(route.params);
  const query = joinLoadables(thread.request, useCurrentMarket(), (request, market) => ({ request, market }));
  const reference = thread.request.data?.orderReference ?? route.params.orderReference;
  const hasText = text.trim() !== '';
  const discardDialog = useDiscardGuard(hasText);
  useMutedNotifications(({ supportRequestId }) => supportRequestId === thread.request.data?.id);

  // Text that was typed while the message was being sent stays in the field.
  const sendMessage = (): void => thread.sendMessage(text, () => setText((typedText) => typedText.replace(text, '')));

  const composer = (
    <>
      <FieldError message={thread.sendError && getErrorMessage(thread.sendError)} />
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('support.thread.label')}
          placeholder={t('support.thread.label')}
          isLabelHidden
          multiline
          value={text}
          onChangeText={setText}
          maxLength={TEXT_LIMITS.message}
          className="flex-1"
        />
        <IconButton
          icon="send"
          variant="primary"
          size={52}
          label={t('support.thread.send')}
          isDisabled={!hasText || thread.isSending || !query.data}
          onPress={sendMessage}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t('support.thread.title')}
      subtitle={reference && t('support.orderSubject', { reference })}
      onBack={navigation.goBack}
      isScrollable={false}
      isPadded={false}
      footer={composer}
    >
      {query.data?.request ? (
        <SupportMessages request={query.data.request} market={query.data.market} />
      ) : (
        <ScrollView contentContainerClassName="grow px-gutter">
          <QueryState query={query} skeleton={<SkeletonList rowCount={3} />} artworkWidth={160}>
            {() => (
              <EmptyState
                artwork="parcels"
                artworkWidth={160}
                title={t('support.thread.emptyTitle')}
                message={t('support.thread.emptyMessage')}
              />
            )}
          </QueryState>
        </ScrollView>
      )}
      {discardDialog}
    </Screen>
  );
}

import { joinLoadables, useUserId } from '@oriole/client/core';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { useMarket } from '@oriole/client/markets';
import { ESTIMATE_REFRESH_MS, listChatEntries, useChat, useJob, useTracking } from '@oriole/client/orders';
import { isJobState, type Job, type Market } from '@oriole/domain';
import { useNavigation, type RouteProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  QueryState,
  Screen,
  SkeletonList,
  StateArtwork,
  Text,
  useAnnouncement,
  useOpenUrl,
} from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import { ChatComposer } from './ChatComposer';
import { ChatEntryRow } from './ChatEntryRow';

interface ConversationProps {
  job: Job;
  market: Market;
}

function ArrivalNotice({ job, market }: ConversationProps): ReactElement {
  const { headline } = useTracking(job, market, ESTIMATE_REFRESH_MS);
  return (
    <View className="px-gutter pb-2">
      <Notice tone="warning" icon="navigate" message={headline.title} />
    </View>
  );
}

function Conversation({ job, market }: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters(market);
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { order, stops } = job;
  const chat = useChat(order);
  const isCustomer = useUserId() === order.customerId;
  const recipientName = isCustomer ? (order.driver?.name ?? '') : order.customerName;
  const recipientPhone = isCustomer ? order.driver?.phone : stops[0]?.contactPhone;
  useMutedNotifications(({ type, orderId }) => type === 'new_message' && orderId === order.id);
  const latestMessage = chat.data?.at(-1);
  useAnnouncement(latestMessage?.isOwn ? null : latestMessage?.text);
  // The keyboard and the notice together would leave a short phone no room for messages.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  return (
    <Screen
      title={recipientName}
      subtitle={isCustomer ? joinDetails(localize(order.vehicleName), order.driver?.plate) : order.reference}
      onBack={navigation.goBack}
      headerRight={
        recipientPhone && (
          <IconButton icon="call" label={t('tracking.driver.call')} onPress={() => openUrl(`tel:${recipientPhone}`)} />
        )
      }
      isScrollable={false}
      isPadded={false}
    >
      {isCustomer && !isKeyboardVisible && <ArrivalNotice job={job} market={market} />}
      <View className="flex-1">
        <QueryState
          query={chat}
          skeleton={
            <View className="px-gutter">
              <SkeletonList rowCount={4} variant="row" />
            </View>
          }
        >
          {(messages) => (
            <FlashList
              data={listChatEntries(messages, stops)}
              keyExtractor={({ id }) => id}
              getItemType={({ kind }) => kind}
              renderItem={({ item }) => <ChatEntryRow entry={item} market={market} />}
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 }}
            />
          )}
        </QueryState>
      </View>
      {chat.data?.length === 0 && (
        <View className="flex-[2] items-center gap-2 px-gutter">
          {!isKeyboardVisible && <StateArtwork name="parcels" width={140} />}
          <Text variant="bodySmall" tone="muted" className="max-w-[240px] text-center">
            {t('tracking.chat.empty')}
          </Text>
        </View>
      )}
      <ChatComposer
        senderRole={isCustomer ? 'customer' : 'driver'}
        recipientName={recipientName}
        sendMessage={chat.sendMessage}
      />
    </Screen>
  );
}

/** The in-order chat, for the customer and the driver alike. */
export function ChatScreen({ route }: { route: RouteProp<{ Chat: { orderId: string } }, 'Chat'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadedJob = useJob(route.params.orderId);
  const content = joinLoadables(loadedJob, useMarket(loadedJob.data?.order.marketId), (job, market) => ({
    job,
    market,
  }));
  // A driver who has left the job can no longer read it.
  const isClosed =
    content.error?.code === 'permission_denied' || (content.data && !isJobState(content.data.job.order.state));

  if (content.data && !isClosed) {
    return <Conversation {...content.data} />;
  }
  return (
    <Screen title={t('tracking.chat.title')} onBack={navigation.goBack}>
      {isClosed && (
        <EmptyState
          artwork="parcels"
          title={t('tracking.chat.closedTitle')}
          message={t('tracking.chat.closedMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
      {!isClosed && content.error && <ErrorState error={content.error} onRetry={content.refetch} />}
      {!isClosed && !content.error && <SkeletonList rowCount={4} variant="row" />}
    </Screen>
  );
}

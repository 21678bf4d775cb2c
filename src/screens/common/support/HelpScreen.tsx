import { joinLoadables } from '@oriole/client/core';
import { useCurrentMarket } from '@oriole/client/markets';
import { useSupportRequests } from '@oriole/client/support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, QueryState, Screen, SkeletonList, Text } from '@/components';
import type { CommonScreenProps } from '@/routes/types';
import { CommonQuestions } from './CommonQuestions';
import { SupportRequestRow } from './SupportRequestRow';

export function HelpScreen({ navigation }: CommonScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const requestList = useSupportRequests();
  const query = joinLoadables(requestList, useCurrentMarket(), (requests, market) => ({ requests, market }));

  return (
    <Screen
      title={t('support.title')}
      onBack={navigation.goBack}
      contentClassName="gap-section"
      footer={
        <Button
          icon="chatbubble-ellipses"
          label={t('support.contact')}
          onPress={() => navigation.navigate('SupportThread', {})}
        />
      }
    >
      <CommonQuestions />
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} />} artworkWidth={140}>
        {({ requests, market }) => (
          <ListGroup title={t('support.requests')}>
            {requests.length === 0 && (
              <Text variant="bodySmall" tone="muted" className="py-4">
                {t('support.noRequests')}
              </Text>
            )}
            {requests.map((request) => (
              <SupportRequestRow
                key={request.id}
                request={request}
                market={market}
                onPress={() => navigation.navigate('SupportThread', { requestId: request.id })}
              />
            ))}
            {requestList.hasMore && (
              <Button
                variant="ghost"
                label={t('support.showMore')}
                isLoading={requestList.isLoadingMore}
                onPress={requestList.loadMore}
              />
            )}
          </ListGroup>
        )}
      </QueryState>
    </Screen>
  );
}

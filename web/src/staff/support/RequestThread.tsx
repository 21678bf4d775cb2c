import { joinDetails } from '@oriole/client/formatting';
import type { SupportRequest } from '@oriole/domain';
import { personOutline, receiptOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Button, LinkButton, MessageList, Notice, Tag, type MessageListItem } from '../../components';
import { useStaffTranslate } from '../locales';
import { ORDER_PARAM, staffPaths } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';
import { UserSummary, useUserName } from '../shared/users';
import { useIdParam } from '../shared/useUrlParam';
import { ReplyForm } from './ReplyForm';

const STATUS_TONES = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function RequestThread({ request }: { request: SupportRequest }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const [, selectOrder] = useIdParam(ORDER_PARAM);
  const userName = useUserName(request.userId);

  const messages = request.messages.map(({ id, author, text, sentAt }): MessageListItem => ({
    id,
    text,
    side: author === 'staff' ? 'own' : 'other',
    caption: joinDetails(
      author === 'staff' ? t('staff:people.roles.staff') : userName,
      formatters.formatDayAndTime(sentAt),
    ),
  }));

  return (
    <>
      <div className="flex flex-wrap items-center gap-3 border-b px-desktop-gutter py-3">
        <UserSummary userId={request.userId} />
        <Tag tone={STATUS_TONES[request.status]} className="mr-auto">
          {t(`staff:support.statuses.${request.status}`)}
        </Tag>
        <div className="flex gap-2 empty:hidden">
          {request.userRole === 'driver' && (
            <LinkButton variant="outline" size="small" icon={personOutline} to={staffPaths.driver(request.userId)}>
              {t('staff:people.roles.driver')}
            </LinkButton>
          )}
          {request.orderId && (
            <Button variant="outline" size="small" icon={receiptOutline} onClick={() => selectOrder(request.orderId)}>
              {request.orderReference}
            </Button>
          )}
        </div>
      </div>
      {request.kind === 'refused_action' && (
        <Notice className="mx-desktop-gutter mt-4">{t('staff:support.refusedAction')}</Notice>
      )}
      <MessageList label={t('staff:support.conversation')} messages={messages} className="flex-1 p-desktop-gutter" />
      <ReplyForm request={request} />
    </>
  );
}

import { useCurrentMarket } from '@oriole/client/markets';
import { documentIdSchema, uuidSchema, type Market } from '@oriole/domain';
import { add, chevronDown } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useSearchParams } from 'react-router';
import { useServices } from '../../app/services';
import { Icon, LinkButton, QueryState, Section } from '../../components';
import { Page, TWO_COLUMN_CLASSES } from '../Page';
import { paths } from '../paths';
import { RequestList } from './RequestList';
import { SupportConversation } from './SupportConversation';

const QUESTION_KEYS = ['cancel', 'noDriver', 'cashOnDelivery', 'failedStop'] as const;

function CommonQuestions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('support.commonQuestions')}>
      <div className="divide-y rounded-card border px-4">
        {QUESTION_KEYS.map((key) => (
          <details key={key} name="question" className="group">
            <summary className="flex min-h-touch-target cursor-pointer list-none items-center justify-between gap-3 rounded-plate font-semibold">
              {t(`support.questions.${key}.question`)}
              <Icon icon={chevronDown} size="sm" className="transition group-open:rotate-180" />
            </summary>
            <p className="pb-4 text-secondary">{t(`support.questions.${key}.answer`)}</p>
          </details>
        ))}
      </div>
    </Section>
  );
}

function LegalLinks({ market }: { market: Market }): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useServices();
  const links = [
    { text: t('profile.legal.terms'), url: termsUrl },
    { text: t('profile.legal.privacy'), url: privacyUrl },
    ...market.attributions,
  ];
  return (
    <ul aria-label={t('profile.legal.title')} className="flex flex-wrap gap-x-4 gap-y-2 text-caption text-muted">
      {links.map(({ text, url }) => (
        <li key={text}>
          {url ? (
            <a href={url} target="_blank" rel="noreferrer" className="underline">
              {text}
            </a>
          ) : (
            text
          )}
        </li>
      ))}
    </ul>
  );
}

export function HelpPage(): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const location = useLocation();
  const [searchParams] = useSearchParams();
  const requestId = documentIdSchema.safeParse(searchParams.get('requestId')).data;
  const orderId = uuidSchema.safeParse(searchParams.get('orderId')).data;
  const newRequestButton = (
    <LinkButton to={paths.help} variant="ghost" size="small" icon={add} className="-my-2 -mr-3">
      {t('web:help.newRequest')}
    </LinkButton>
  );

  return (
    <Page title={t('support.title')}>
      <QueryState query={useCurrentMarket()}>
        {(market) => (
          <div className={TWO_COLUMN_CLASSES}>
            <div className="min-w-0 space-y-6">
              <Section title={t('support.requests')} accessory={newRequestButton}>
                <RequestList selectedRequestId={requestId} />
              </Section>
              <CommonQuestions />
              <LegalLinks market={market} />
            </div>
            <SupportConversation key={location.key} market={market} target={{ requestId, orderId }} />
          </div>
        )}
      </QueryState>
    </Page>
  );
}

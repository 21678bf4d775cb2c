import { LANGUAGE_NAMES } from '@oriole/client/account';
import { useCurrentUser } from '@oriole/client/core';
import { useLanguage } from '@oriole/client/formatting';
import { useCurrentMarket } from '@oriole/client/markets';
import type { Market } from '@oriole/domain';
import { clsx } from 'clsx';
import {
  barChartOutline,
  carOutline,
  chatbubblesOutline,
  documentTextOutline,
  logOutOutline,
  peopleOutline,
  pricetagOutline,
  pulseOutline,
  receiptOutline,
  walletOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { useSaveProfile } from '../../auth/useSaveProfile';
import { useSignOut } from '../../auth/useSignOut';
import { Artwork, Avatar, Icon, IconButton, LanguageActions, Menu, SkipLink } from '../../components';
import { useStaffTranslate } from '../locales';
import { staffPaths } from '../paths';
import { formatQueueCount, useWorkQueueCount } from '../shared/workQueues';

const PAGES = [
  { name: 'board', icon: pulseOutline },
  { name: 'orders', icon: receiptOutline },
  { name: 'drivers', icon: peopleOutline },
  { name: 'support', icon: chatbubblesOutline },
  { name: 'payments', icon: walletOutline },
  { name: 'prices', icon: carOutline },
  { name: 'promos', icon: pricetagOutline },
  { name: 'overview', icon: barChartOutline },
  { name: 'audit', icon: documentTextOutline },
] as const;

type PageCounts = Partial<Record<(typeof PAGES)[number]['name'], number>>;

function PageLinks({ counts }: { counts: PageCounts }): ReactElement[] {
  const t = useStaffTranslate();
  return PAGES.map(({ name, icon }) => (
    <NavLink
      key={name}
      to={staffPaths[name]}
      end={name === 'board'}
      title={t(`staff:pages.${name}`)}
      className={({ isActive }) =>
        clsx(
          'relative flex min-h-touch-target items-center gap-2.5 rounded-pill px-3.5 transition',
          isActive
            ? 'bg-brand font-semibold text-on-brand'
            : 'font-medium hover:bg-dark-surface [&>:first-child]:text-dark-muted',
        )
      }
    >
      <Icon icon={icon} />
      <span className="flex-1 max-xl:sr-only">{t(`staff:pages.${name}`)}</span>
      {Boolean(counts[name]) && (
        <span className="min-w-6 rounded-pill bg-dark-secondary px-1.5 py-1 text-center text-caption font-semibold tabular-nums text-inverse max-xl:absolute max-xl:-right-1 max-xl:-top-1">
          {formatQueueCount(counts[name] ?? 0)}
        </span>
      )}
    </NavLink>
  ));
}

function CountedPageLinks({ market }: { market: Market }): ReactElement {
  const counts = {
    drivers: useWorkQueueCount('applications', market),
    support: useWorkQueueCount('support', market),
    payments:
      useWorkQueueCount('topUps', market) +
      useWorkQueueCount('withdrawals', market) +
      useWorkQueueCount('settlements', market),
  };
  return <PageLinks counts={counts} />;
}

function AccountControls(): ReactElement {
  const t = useStaffTranslate();
  const name = useCurrentUser().data?.name ?? '';
  const language = useLanguage();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();

  return (
    <div className="flex items-center gap-1 max-xl:flex-col">
      <Menu
        triggerClassName="min-w-0 flex-1 p-1 text-left hover:bg-dark-surface"
        trigger={
          <>
            <Avatar name={name} />
            <span className="min-w-0 max-xl:sr-only">
              <span className="block truncate">{name}</span>
              <span className="block text-caption font-normal text-dark-muted">{LANGUAGE_NAMES[language]}</span>
            </span>
          </>
        }
      >
        <LanguageActions onSelect={(newLanguage) => saveProfile({ language: newLanguage })} />
      </Menu>
      <IconButton variant="plain" icon={logOutOutline} label={t('staff:console.signOut')} onClick={signOut} />
    </div>
  );
}

export function Sidebar(): ReactElement {
  const t = useStaffTranslate();
  const market = useCurrentMarket().data;

  return (
    <header className="dark flex shrink-0 flex-col gap-5 overflow-y-auto bg-dark-background px-3 py-4 text-inverse xl:w-sidebar">
      <SkipLink />
      <div className="flex items-center gap-2 px-1.5">
        <Artwork name="app-icon" className="size-9 rounded-callout" />
        <p className="text-body font-bold leading-5 max-xl:sr-only">
          Oriole
          <span className="block text-caption font-normal text-dark-muted">{t('staff:console.name')}</span>
        </p>
      </div>
      <nav aria-label={t('staff:console.name')} className="flex-1 space-y-1">
        {market ? <CountedPageLinks market={market} /> : <PageLinks counts={{}} />}
      </nav>
      <AccountControls />
    </header>
  );
}

import { useLanguage } from '@oriole/client/formatting';
import { useCurrentMarket, useMarkets } from '@oriole/client/markets';
import { useWalletBalance } from '@oriole/client/wallet';
import { formatMoney } from '@oriole/domain';
import { clsx } from 'clsx';
import {
  cube,
  cubeOutline,
  helpBuoy,
  helpBuoyOutline,
  locationOutline,
  receipt,
  receiptOutline,
  wallet,
  walletOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink } from 'react-router';
import { useSaveProfile } from '../auth/useSaveProfile';
import { Icon, Logo, Menu, MenuAction, SkipLink } from '../components';
import { AccountMenu } from './account/AccountMenu';
import { paths } from './paths';

const NAVIGATION_ITEMS = [
  { path: paths.book, labelKey: 'orders.tabs.book', icon: cubeOutline, activeIcon: cube },
  { path: paths.orders, labelKey: 'orders.tabs.orders', icon: receiptOutline, activeIcon: receipt },
  { path: paths.wallet, labelKey: 'orders.tabs.wallet', icon: walletOutline, activeIcon: wallet },
  { path: paths.help, labelKey: 'common.help', icon: helpBuoyOutline, activeIcon: helpBuoy },
] as const;

function CityMenu(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveProfile = useSaveProfile();
  const markets = useMarkets().data ?? [];
  const currentMarket = useCurrentMarket().data;
  const cityName = currentMarket?.name[language];

  return (
    <Menu
      label={cityName ? t('booking.route.city', { city: cityName }) : t('profile.city')}
      triggerClassName="min-h-chip px-3 hover:bg-surface-muted"
      trigger={
        <>
          <Icon icon={locationOutline} />
          {cityName ?? t('profile.city')}
        </>
      }
    >
      {markets.map(({ id, name }) => (
        <MenuAction key={id} isSelected={id === currentMarket?.id} onSelect={() => saveProfile({ marketId: id })}>
          {name[language]}
        </MenuAction>
      ))}
    </Menu>
  );
}

function BalanceLink(): ReactElement | null {
  const { t } = useTranslation();
  const market = useCurrentMarket().data;
  const balance = useWalletBalance(market?.currency).data;
  if (!market || balance === undefined) {
    return null;
  }
  const formattedBalance = formatMoney(balance, market);
  return (
    <Link
      to={paths.wallet}
      aria-label={t('booking.route.balance', { balance: formattedBalance })}
      className="flex min-h-chip items-center gap-2 rounded-pill border px-3.5 font-semibold tabular-nums transition hover:bg-surface-muted max-sm:hidden"
    >
      <Icon icon={walletOutline} />
      {formattedBalance}
    </Link>
  );
}

export function TopBar(): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  return (
    <header className="z-20 flex min-h-top-bar shrink-0 flex-wrap items-center gap-x-10 gap-y-2 border-b bg-background px-desktop-gutter py-2 max-sm:gap-x-2 print:hidden">
      <SkipLink />
      <Logo />
      <nav
        aria-label={t('web:navigation.label')}
        className="flex gap-1.5 max-lg:order-last max-lg:w-full max-lg:overflow-x-auto"
      >
        {NAVIGATION_ITEMS.map(({ path, labelKey, icon, activeIcon }) => (
          <NavLink
            key={path}
            to={path}
            className={({ isActive }) =>
              clsx(
                'flex min-h-chip shrink-0 items-center gap-2 rounded-pill px-4 font-semibold transition',
                isActive ? 'bg-brand' : 'text-secondary hover:bg-surface-muted',
              )
            }
          >
            {({ isActive }) => (
              <>
                <Icon icon={isActive ? activeIcon : icon} className="max-sm:hidden" />
                {t(labelKey)}
              </>
            )}
          </NavLink>
        ))}
      </nav>
      <div className="ml-auto flex items-center gap-2">
        <CityMenu />
        <BalanceLink />
        <AccountMenu />
      </div>
    </header>
  );
}

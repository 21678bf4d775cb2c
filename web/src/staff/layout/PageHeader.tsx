import { useLanguage } from '@oriole/client/formatting';
import { useMarkets } from '@oriole/client/markets';
import { chevronDown, locationOutline } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useSaveProfile } from '../../auth/useSaveProfile';
import { Icon, Menu, MenuAction, PageTitle } from '../../components';
import { useStaffTranslate } from '../locales';
import { ConsoleSearch } from '../search/ConsoleSearch';
import { useScopedMarket } from '../shared/MarketScope';

/** The choice is saved in the profile, so the console opens on the same city next time. */
function MarketMenu(): ReactElement {
  const t = useStaffTranslate();
  const language = useLanguage();
  const { market } = useScopedMarket();
  const markets = useMarkets().data ?? [];
  const saveProfile = useSaveProfile();

  return (
    <Menu
      label={t('staff:console.city', { name: market.name[language] })}
      triggerClassName="min-h-button-compact shrink-0 border px-4 hover:bg-surface-muted"
      trigger={
        <>
          <Icon icon={locationOutline} size="sm" />
          {market.name[language]}
          <Icon icon={chevronDown} size="sm" />
        </>
      }
    >
      {markets.map(({ id, name }) => (
        <MenuAction key={id} isSelected={id === market.id} onSelect={() => saveProfile({ marketId: id })}>
          {name[language]}
        </MenuAction>
      ))}
    </Menu>
  );
}

export function PageHeader({ title, accessory }: { title: string; accessory?: ReactNode }): ReactElement {
  return (
    <div className="flex h-top-bar shrink-0 items-center gap-3 border-b px-desktop-gutter">
      <PageTitle title={title} />
      <h1 className="whitespace-nowrap text-title-small">{title}</h1>
      {accessory}
      <ConsoleSearch className="ml-auto w-80" />
      <MarketMenu />
    </div>
  );
}

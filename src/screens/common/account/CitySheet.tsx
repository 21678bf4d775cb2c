import { useCurrentUser } from '@oriole/client/core';
import { useLanguage } from '@oriole/client/formatting';
import { useMarkets } from '@oriole/client/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components';
import { useSaveProfile } from './useSaveProfile';

export function CitySheet(props: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveProfile = useSaveProfile();
  const markets = useMarkets().data ?? [];
  return (
    <OptionSheet
      title={t('profile.city')}
      hint={t('profile.cityHint')}
      options={markets.map(({ id, name }) => ({ value: id, label: name[language] }))}
      value={useCurrentUser().data?.marketId ?? null}
      onChange={(marketId) => saveProfile({ marketId })}
      {...props}
    />
  );
}

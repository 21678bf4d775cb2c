import { LANGUAGE_NAMES } from '@oriole/client/account';
import { useLanguage } from '@oriole/client/formatting';
import { useCurrentMarket } from '@oriole/client/markets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components';
import { useNotificationPermission } from '@/features/notifications/useNotificationPermission';
import { LanguageSheet } from '../LanguageSheet';
import { CitySheet } from './CitySheet';
import { useSaveProfile } from './useSaveProfile';

export function PreferencesSection({ isCityLocked }: { isCityLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const market = useCurrentMarket().data;
  const saveProfile = useSaveProfile();
  const notifications = useNotificationPermission();
  const notificationState = t(
    notifications.status === 'granted' ? 'profile.notificationsOn' : 'profile.notificationsOff',
  );
  const [openSheet, setOpenSheet] = useState<'language' | 'city' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup title={t('profile.preferences')}>
        <ListRow
          icon="language-outline"
          title={t('profile.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="location-outline"
          title={t('profile.city')}
          value={market?.name[language]}
          onPress={isCityLocked ? undefined : () => setOpenSheet('city')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('profile.notifications')}
          value={notifications.status === null ? undefined : notificationState}
          onPress={() => void notifications.changePermission()}
        />
      </ListGroup>
      <LanguageSheet
        isVisible={openSheet === 'language'}
        onChange={(selectedLanguage) => saveProfile({ language: selectedLanguage })}
        onClose={closeSheet}
      />
      <CitySheet isVisible={openSheet === 'city'} onClose={closeSheet} />
    </>
  );
}

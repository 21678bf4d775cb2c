import { LANGUAGE_NAMES, useUpdateProfile, type ProfileChanges } from '@oriole/client/account';
import { useErrorMessage, useLanguage } from '@oriole/client/formatting';
import { useMarkets } from '@oriole/client/markets';
import type { User } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, OptionSheet, showToast } from '@/components';
import { useNotificationPermission } from '@/features/notifications/useNotificationPermission';
import { LanguageSheet } from '../LanguageSheet';

export function PreferencesSection({ user, isCityLocked }: { user: User; isCityLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const updateProfile = useUpdateProfile();
  const notifications = useNotificationPermission();
  const [openSheet, setOpenSheet] = useState<'language' | 'city' | null>(null);
  const cities = (useMarkets().data ?? []).map(({ id, name }) => ({ value: id, label: name[language] }));
  const canChangeCity = !isCityLocked && cities.length > 0;

  function saveChanges(changes: ProfileChanges): void {
    updateProfile.mutate(changes, {
      onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
    });
  }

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
          value={cities.find(({ value }) => value === user.marketId)?.label}
          onPress={canChangeCity ? () => setOpenSheet('city') : undefined}
        />
        <ListRow
          icon="notifications-outline"
          title={t('profile.notifications')}
          value={notifications.status === 'granted' ? t('profile.notificationsOn') : t('profile.notificationsOff')}
          onPress={() => void notifications.changePermission()}
        />
      </ListGroup>
      <LanguageSheet
        isVisible={openSheet === 'language'}
        onChange={(selectedLanguage) => saveChanges({ language: selectedLanguage })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'city'}
        title={t('profile.city')}
        hint={t('profile.cityHint')}
        options={cities}
        value={user.marketId}
        onChange={(marketId) => saveChanges({ marketId })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

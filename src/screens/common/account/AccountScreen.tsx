import { useCurrentUser } from '@oriole/client/core';
import { formatInternationalPhone, type User } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, IconButton, ListGroup, ListRow, Screen, Text, useIsTextLarge } from '@/components';
import { useCommonNavigation } from '@/routes/types';
import { useServices } from '@/services';
import { AccountExitSection } from './AccountExitSection';
import { PreferencesSection } from './PreferencesSection';

const LONG_NAME_LENGTH = 20;

function AccountSummary({ user, onEdit }: { user: User; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsTextLarge() || user.name.length > LONG_NAME_LENGTH;
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={user.name} size={isCompact ? 56 : 72} tone="brand" />
      <View className="flex-1">
        <Text variant={isCompact ? 'body' : 'titleSmall'} weight="bold">
          {user.name}
        </Text>
        <Text tone="muted">{formatInternationalPhone(user.phone)}</Text>
      </View>
      {isCompact ? (
        <IconButton icon="pencil" label={t('profile.editName')} onPress={onEdit} />
      ) : (
        <Button
          variant="muted"
          size="small"
          icon="pencil"
          label={t('common.edit')}
          accessibilityLabel={t('profile.editName')}
          onPress={onEdit}
        />
      )}
    </View>
  );
}

interface AccountScreenProps {
  /** While it is set, signing out and deleting the account show this sentence instead. */
  signOutBlockedReason?: string | null;
  /** The rows that only one role has. */
  extraSection?: ReactNode;
  isCityLocked?: boolean;
  onBack?: () => void;
}

export function AccountScreen({
  signOutBlockedReason = null,
  extraSection,
  isCityLocked = false,
  onBack,
}: AccountScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useCommonNavigation();
  const { version } = useServices().settings;
  const user = useCurrentUser().data;
  if (!user) {
    return null;
  }

  return (
    <Screen title={t('profile.title')} onBack={onBack} contentClassName="gap-section">
      <AccountSummary user={user} onEdit={() => navigation.navigate('EditName')} />
      {extraSection}
      <PreferencesSection isCityLocked={isCityLocked} />
      <ListGroup title={t('profile.support')}>
        <ListRow icon="help-buoy-outline" title={t('support.title')} onPress={() => navigation.navigate('Help')} />
        <ListRow
          icon="document-text-outline"
          title={t('profile.legal.title')}
          onPress={() => navigation.navigate('Legal')}
        />
      </ListGroup>
      <View className="gap-3">
        <AccountExitSection blockedReason={signOutBlockedReason} />
        <Text variant="caption" tone="muted" className="text-center">
          {t('profile.version', { version })}
        </Text>
      </View>
    </Screen>
  );
}

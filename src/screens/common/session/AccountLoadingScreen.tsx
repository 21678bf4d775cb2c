import { useCurrentUser } from '@oriole/client/core';
import { colors } from '@oriole/client/design';
import { DomainError } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, ErrorState, FocusedStatusBar, LogoMark, Screen } from '@/components';
import { useSignOut } from '../useSignOut';

const MISSING_USER_ERROR = new DomainError('account_deleted', 'the signed-in user has no user document');
/** Matches `imageWidth` of the splash screen in app.json, which this screen continues. */
const LOGO_SIZE = 128;

export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const user = useCurrentUser();
  const error = user.data === null ? MISSING_USER_ERROR : user.error;

  if (error) {
    return (
      <Screen
        hasOfflineBanner={false}
        footer={<Button variant="ghost" label={t('profile.signOut.action')} onPress={signOut} />}
      >
        <ErrorState error={error} onRetry={user.refetch} />
      </Screen>
    );
  }
  return (
    <View className="flex-1 items-center justify-center bg-brand">
      <FocusedStatusBar surface="light" />
      <LogoMark size={LOGO_SIZE} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.onBrand} className="absolute bottom-1/4" />
    </View>
  );
}

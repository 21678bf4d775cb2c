import { useClient } from '@oriole/client/core';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { EmptyState } from '@/components';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useClient();

  // Cached server data may be what crashed the render. The session, the draft and the action queue are kept.
  function restartApp(): void {
    void queryClient.resetQueries();
    resetErrorBoundary();
  }

  return (
    <View className="flex-1 bg-background px-gutter">
      <StatusBar barStyle="dark-content" />
      <EmptyState
        artwork="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: restartApp }}
      />
    </View>
  );
}

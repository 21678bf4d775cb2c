import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button, Card, EmptyState, IconBadge, ListRow, Screen } from '@/components';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useServices, type PermissionStatus } from '@/services';
import { useArtworkWidth } from '../shared/useArtworkWidth';
import { useOnlineSwitch } from './useOnlineSwitch';

const BENEFITS = [
  { id: 'nearest', icon: 'flash' },
  { id: 'customers', icon: 'navigate' },
  { id: 'control', icon: 'shield-checkmark' },
] as const;

export function LocationPermissionScreen({ navigation }: DriverScreenProps<'LocationPermission'>): ReactElement {
  const { t } = useTranslation();
  const { location, links } = useServices();
  const { isPending, setOnline } = useOnlineSwitch();
  const artworkWidth = useArtworkWidth();
  const [isBlocked, setIsBlocked] = useState(false);

  async function applyPermission(permission: PermissionStatus): Promise<void> {
    setIsBlocked(permission === 'blocked');
    // The system dialog also changes the app state, so a grant can arrive here twice.
    if (permission === 'granted' && (await setOnline(true)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const checkPermission = useEffectEvent(() => void location.getPermission().then(applyPermission));
  useEffect(() => {
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        checkPermission();
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      surface="dark"
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={t(isBlocked ? 'common.openSettings' : 'jobs.location.allow')}
            isLoading={isPending}
            onPress={() => void (isBlocked ? links.openSettings() : location.requestPermission().then(applyPermission))}
          />
          <Button variant="ghost" label={t('common.notNow')} onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        artwork="locationPermission"
        artworkWidth={artworkWidth}
        title={t(isBlocked ? 'jobs.location.blockedTitle' : 'jobs.location.title')}
        message={t(isBlocked ? 'jobs.location.blockedMessage' : 'jobs.location.message')}
      >
        <Card isPadded={false} className="mt-2 self-stretch px-4 py-1">
          {BENEFITS.map(({ id, icon }) => (
            <ListRow
              key={id}
              leading={<IconBadge name={icon} tone="warning" />}
              title={t(`jobs.location.${id}.title`)}
              subtitle={t(`jobs.location.${id}.body`)}
            />
          ))}
        </Card>
      </EmptyState>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, ChoiceCard, Radio, Screen, StateArtwork, Text, VehicleArtwork } from '@/components';
import type { AuthScreenProps, AuthStackParamList } from '@/routes/types';
import { useSignOut } from '../useSignOut';

type SelectableRole = AuthStackParamList['NameEntry']['role'];

const ROLES: SelectableRole[] = ['customer', 'driver'];
/** The window height that everything but the two illustrations takes. */
const RESERVED_HEIGHT = 500;
const ARTWORK_HEIGHT_RANGE = { min: 88, max: 168 };

export function RoleChoiceScreen({ navigation }: AuthScreenProps<'RoleChoice'>): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [selectedRole, setSelectedRole] = useState<SelectableRole>('customer');
  const availableHeight = (useWindowDimensions().height - RESERVED_HEIGHT) / ROLES.length;
  const artworkHeight = Math.min(Math.max(availableHeight, ARTWORK_HEIGHT_RANGE.min), ARTWORK_HEIGHT_RANGE.max);
  const artworkWidth = artworkHeight * 1.2;

  return (
    <Screen
      surface="dark"
      title={t('auth.role.header')}
      onBack={signOut}
      hasOfflineBanner={false}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('NameEntry', { role: selectedRole })} />
      }
    >
      <Text role="heading" variant="title" className="mt-2">
        {t('auth.role.title')}
      </Text>
      <Text tone="muted" className="mb-4 mt-1.5">
        {t('auth.role.message')}
      </Text>
      <View role="radiogroup" className="gap-3">
        {ROLES.map((role) => (
          <ChoiceCard key={role} isSelected={role === selectedRole} onPress={() => setSelectedRole(role)}>
            <View className="px-1">
              <View className="-mt-1 items-center justify-center" style={{ height: artworkHeight }}>
                {role === 'customer' ? (
                  <StateArtwork name="parcels" width={artworkWidth} />
                ) : (
                  <VehicleArtwork vehicleClass="van" width={artworkWidth * 1.15} />
                )}
              </View>
              <View className="absolute right-1 top-1">
                <Radio isSelected={role === selectedRole} />
              </View>
              <Text variant="titleSmall">{t(`auth.role.${role}.title`)}</Text>
              <Text variant="bodySmall" tone="secondary" className="mt-0.5">
                {t(`auth.role.${role}.message`)}
              </Text>
            </View>
          </ChoiceCard>
        ))}
      </View>
    </Screen>
  );
}

import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapPill, Switch, Text } from '@/components';

interface OnlinePillProps {
  isOnline: boolean;
  isDisabled: boolean;
  onChange: (isOnline: boolean) => void;
}

export function OnlinePill({ isOnline, isDisabled, onChange }: OnlinePillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapPill>
      <View className={clsx('h-2.5 w-2.5 rounded-pill', isOnline ? 'bg-success' : 'bg-control-border')} />
      <Text weight="semibold" maxFontSizeMultiplier={1.2}>
        {t(isOnline ? 'jobs.status.online' : 'jobs.status.offline')}
      </Text>
      <View className="-mr-1">
        <Switch
          label={t('jobs.status.switchLabel')}
          value={isOnline}
          isDisabled={isDisabled}
          onValueChange={onChange}
        />
      </View>
    </MapPill>
  );
}

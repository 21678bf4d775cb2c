import type { Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapButton } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useOpenSupport } from './useOpenSupport';

export function TrackingTopBar({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const openSupport = useOpenSupport(order);
  return (
    <>
      <MapButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <MapButton icon="help-buoy-outline" label={t('common.help')} onPress={openSupport} isLabelVisible />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';
import { RefusedActionsNotice } from '../shared/RefusedActionsNotice';
import { ReviewReasonCard } from '../shared/ReviewReasonCard';

/** Replaces the Jobs tab, so that Earnings and Profile stay within reach. */
export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { driver } = useDriverContext();
  useMutedNotifications(({ type }) => type === 'driver_suspended');

  return (
    <Screen
      title={t('jobs.title')}
      footer={
        <Button
          icon="chatbubble-ellipses"
          label={t('onboarding.contactSupport')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
      <RefusedActionsNotice />
      <EmptyState
        artwork="suspended"
        title={t('onboarding.suspended.title')}
        message={t('onboarding.suspended.message')}
      >
        <ReviewReasonCard reason={driver.reviewReason} />
      </EmptyState>
    </Screen>
  );
}

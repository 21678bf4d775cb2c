import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, useAndroidBack } from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import type { DriverNavigation } from '@/routes/driverRouteTypes';

interface ApplicationScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Also handles Android's back button. */
  onBack?: () => void;
}

/** The frame of every screen before approval. An applicant has no tabs, so the header leads to the account. */
export function ApplicationScreen(props: ApplicationScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  useAndroidBack(props.onBack);
  useMutedNotifications(({ type }) => type === 'application_returned' || type === 'application_approved');

  return (
    <Screen
      surface="dark"
      title={t('onboarding.title')}
      headerRight={
        <IconButton
          icon="person-outline"
          label={t('onboarding.account')}
          onPress={() => navigation.navigate('DriverAccount')}
        />
      }
      contentClassName="gap-3"
      {...props}
    />
  );
}

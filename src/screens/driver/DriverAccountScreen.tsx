import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components';
import { AccountScreen } from '@/screens/common/account/AccountScreen';
import { useDriverContext } from './DriverContext';

/** The Profile tab. An applicant has no tabs, and opens it as the DriverAccount route. */
export function DriverAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Profile';
  const { driver, vehicleType, formatters, session } = useDriverContext();

  function getSignOutBlockedReason(): string | null {
    if (session.unsentActionCount > 0) {
      return t('jobs.profile.signOutWithUnsentActions');
    }
    return driver.online ? t('jobs.profile.signOutWhileOnline') : null;
  }

  const driverSection = vehicleType && (
    <ListGroup title={t('jobs.profile.vehicle')}>
      <ListRow icon="car-outline" title={formatters.localize(vehicleType.name)} value={driver.plate} />
      <ListRow
        icon="star-outline"
        title={t('jobs.profile.rating')}
        value={
          driver.rating === null
            ? t('jobs.profile.noRating')
            : `${driver.rating.toFixed(1)} · ${t('jobs.profile.ratingCount', { count: driver.ratingCount })}`
        }
      />
    </ListGroup>
  );

  return (
    <AccountScreen
      signOutBlockedReason={getSignOutBlockedReason()}
      extraSection={driverSection}
      isCityLocked
      onBack={isTab ? undefined : navigation.goBack}
    />
  );
}

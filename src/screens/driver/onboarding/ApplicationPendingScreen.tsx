import { joinDetails } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, IconBadge, ListRow } from '@/components';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';
import { useArtworkWidth } from '../shared/useArtworkWidth';
import { ApplicationScreen } from './ApplicationScreen';

export function ApplicationPendingScreen({ navigation }: DriverScreenProps<'ApplicationPending'>): ReactElement {
  const { t } = useTranslation();
  const { driver, vehicleType, formatters } = useDriverContext();
  const artworkWidth = useArtworkWidth();
  const doneBadge = <IconBadge name="checkmark" tone="success" size={32} />;

  return (
    <ApplicationScreen
      footer={
        <Button
          variant="secondary"
          label={t('onboarding.contactSupport')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
      <EmptyState
        artwork="reviewPending"
        artworkWidth={artworkWidth}
        title={t('onboarding.pending.title')}
        message={t('onboarding.pending.message')}
      >
        <Card isPadded={false} className="mt-4 self-stretch px-4 py-1">
          <ListRow
            leading={doneBadge}
            title={t('onboarding.pending.documents')}
            subtitle={joinDetails(vehicleType && formatters.localize(vehicleType.name), driver.plate)}
          />
          <ListRow leading={doneBadge} title={t('onboarding.training.passedTitle')} />
          <ListRow
            leading={<IconBadge name="time" tone="warning" size={32} />}
            title={t('onboarding.pending.review')}
            subtitle={driver.submittedAt === null ? undefined : formatters.formatDayAndTime(driver.submittedAt)}
          />
        </Card>
      </EmptyState>
    </ApplicationScreen>
  );
}

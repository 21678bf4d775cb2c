import { useOffer } from '@oriole/client/driver';
import { useErrorMessage } from '@oriole/client/formatting';
import { SECOND_MS, type Offer } from '@oriole/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconBadge, MapScreen, Notice, Text, useAndroidBack, useAnnouncement } from '@/components';
import { useOfferAlert } from '@/features/offer-alert/useOfferAlert';
import { useOfferResponse } from '@/features/offer-alert/useOfferResponse';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';
import { OnlinePill } from '../jobs/OnlinePill';
import { TodayPill } from '../jobs/TodayPill';
import { useOnlineSwitch } from '../jobs/useOnlineSwitch';
import { LoadingScreen } from '../shared/LoadingScreen';
import { OfferDetails } from './OfferDetails';
import { OfferMap } from './OfferMap';

const OUTCOME_DISPLAY_MS = 6 * SECOND_MS;
const MIN_MAP_SHARE = 0.38;
/** Shows the earning, the tags and three stops. */
const MIN_SHEET_HEIGHT = 350;

function OfferOutcome({ outcome, onClose }: { outcome: 'expired' | 'taken'; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t(`jobs.offer.${outcome}.title`));

  useEffect(() => {
    const timer = setTimeout(onClose, OUTCOME_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [onClose]);

  return (
    <View className="items-center gap-2 py-2">
      <IconBadge name={outcome === 'expired' ? 'timer-outline' : 'people-outline'} tone="warning" size={64} />
      <Text role="heading" variant="title" className="text-center">
        {t(`jobs.offer.${outcome}.title`)}
      </Text>
      <Text tone="secondary" className="text-center">
        {t(`jobs.offer.${outcome}.message`)}
      </Text>
    </View>
  );
}

function OfferView({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { driver, market, formatters } = useDriverContext();
  const getErrorMessage = useErrorMessage(market);
  const onlineSwitch = useOnlineSwitch();
  const { status, remainingMs, error, accept, decline } = useOfferResponse(offer);
  const hasOutcome = status === 'expired' || status === 'taken';
  const isDismissed = status === 'declined' || !driver.online;

  const summary = t('jobs.offer.notification', {
    earning: formatters.formatAmount(offer.earning),
    distance: formatters.formatDistance(offer.stops[0]?.leg.distanceM ?? 0),
  });
  useOfferAlert(status === 'open' && error === null, { title: t('jobs.offer.title'), body: summary });
  useAnnouncement(summary);
  // An offer opens only once, so an accidental back gesture would lose it.
  useAndroidBack(hasOutcome ? undefined : () => undefined);

  useEffect(() => {
    if (isDismissed) {
      onClose();
    }
  }, [isDismissed, onClose]);

  const answerButtons = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('jobs.offer.decline')}
          isDisabled={status !== 'open'}
          onPress={decline}
          className="grow"
        />
        <Button
          label={t('jobs.offer.accept')}
          isLoading={status === 'answering'}
          onPress={accept}
          className="grow-[6]"
        />
      </View>
    </>
  );

  return (
    <MapScreen
      minMapShare={MIN_MAP_SHARE}
      minRestingHeight={MIN_SHEET_HEIGHT}
      map={(padding) => <OfferMap offer={offer} padding={padding} />}
      topBar={
        <>
          <OnlinePill
            isOnline={driver.online}
            isDisabled={onlineSwitch.isPending}
            onChange={(isOnline) => void onlineSwitch.setOnline(isOnline)}
          />
          <TodayPill />
        </>
      }
      footer={
        hasOutcome ? <Button variant="secondary" label={t('jobs.backToJobs')} onPress={onClose} /> : answerButtons
      }
    >
      {hasOutcome ? (
        <OfferOutcome outcome={status} onClose={onClose} />
      ) : (
        <OfferDetails offer={offer} remainingMs={remainingMs} />
      )}
    </MapScreen>
  );
}

export function OfferScreen({ navigation, route }: DriverScreenProps<'Offer'>): ReactElement {
  const offerQuery = useOffer(route.params.offerId);

  if (!offerQuery.data) {
    return <LoadingScreen query={offerQuery} onBack={navigation.goBack} />;
  }
  return <OfferView key={offerQuery.data.id} offer={offerQuery.data} onClose={navigation.goBack} />;
}

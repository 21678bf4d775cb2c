import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { MapVehicle } from '@/components';
import { useTrackingState } from '@/features/location-tracking/usePositionTracking';
import { useServices } from '@/services';
import { useDriverContext } from '../DriverContext';

/** The driver's marker, from the phone's own position. It changes every second, so call it in the map component. */
export function useOwnVehicle(cameraRevision = 0): MapVehicle | null {
  const { t } = useTranslation();
  const { location } = useServices();
  const { driver, vehicleType } = useDriverContext();
  const trackedPosition = useTrackingState((state) => state.position);
  // Nothing is tracked off duty. One reading per `cameraRevision`, which stays on the phone, centres the map.
  const offDutyPosition = useQuery({
    queryKey: ['offDutyPosition', cameraRevision],
    queryFn: async () => ((await location.getPermission()) === 'granted' ? location.getCurrentPosition() : null),
    placeholderData: keepPreviousData,
    enabled: !driver.online,
  }).data;
  const coordinate = trackedPosition ?? offDutyPosition;

  if (!coordinate || !vehicleType) {
    return null;
  }
  return {
    vehicleClass: vehicleType.vehicleClass,
    coordinate,
    headingDeg: trackedPosition?.heading ?? null,
    accessibilityLabel: t('jobs.status.yourVehicle'),
  };
}

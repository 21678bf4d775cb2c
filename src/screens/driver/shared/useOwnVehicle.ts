import { useTranslation } from 'react-i18next';
import type { MapVehicle } from '@/components';
import { useTrackingState } from '@/features/location-tracking/usePositionTracking';
import { useDriverContext } from '../DriverContext';

/** The driver's marker, from the phone's own position. It changes every second, so call it in the map component. */
export function useOwnVehicle(): MapVehicle | null {
  const { t } = useTranslation();
  const { vehicleType } = useDriverContext();
  const position = useTrackingState((state) => state.position);

  if (!position || !vehicleType) {
    return null;
  }
  return {
    vehicleClass: vehicleType.vehicleClass,
    coordinate: position,
    headingDeg: position.heading,
    accessibilityLabel: t('jobs.status.yourVehicle'),
  };
}

import {
  calculateDriverEarning,
  calculateFare,
  MAX_DROPOFF_COUNT,
  MAX_RENTAL_HOURS,
  type AddOnId,
  type FareInput,
  type VehicleType,
} from '@oriole/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FareBreakdown, Section, Select, TextField, ToggleChip } from '../../components';
import { useStaffTranslate } from '../locales';
import { FactList } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { parseNumber } from '../shared/numberInput';

const MAX_DISTANCE_KM = 500;

export type PricedVehicle = FareInput['vehicleType'] & Pick<VehicleType, 'name' | 'addOnIds'>;

function listCountOptions(maxCount: number): { value: string; label: string }[] {
  return Array.from({ length: maxCount }, (_, index) => String(index + 1)).map((value) => ({ value, label: value }));
}

function FareResult({ input, name }: { input: FareInput; name: VehicleType['name'] }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const fare = calculateFare(input);
  const earning = calculateDriverEarning(fare.fareSubtotal, market);
  return (
    <div className="border-t pt-3">
      <FareBreakdown fare={{ ...fare, vehicleName: name, promoCode: null }} market={market} />
      <FactList
        className="mt-3"
        facts={[
          { label: t('staff:order.driverEarning'), value: formatters.formatAmount(earning) },
          {
            label: t('staff:preview.commission', { percent: market.commissionPercent }),
            value: formatters.formatAmount(fare.fareSubtotal - earning),
          },
        ]}
      />
    </div>
  );
}

interface FarePreviewProps {
  /** Undefined while a price is missing or invalid. */
  vehicle: PricedVehicle | undefined;
  /** A control that selects the vehicle. */
  children?: ReactNode;
}

/** Prices an example trip with the function that the server uses. */
export function FarePreview({ vehicle, children }: FarePreviewProps): ReactElement {
  const t = useStaffTranslate();
  const { market, addOns } = useScopedMarket();
  const [distanceText, setDistanceText] = useState('5');
  const [dropoffCount, setDropoffCount] = useState('1');
  const [hours, setHours] = useState('2');
  const [addOnIds, setAddOnIds] = useState<AddOnId[]>([]);

  const distanceKm = parseNumber(distanceText) ?? Infinity;
  const offeredAddOns = addOns.filter(({ id }) => vehicle?.addOnIds.includes(id));
  const selectedAddOns = offeredAddOns.filter(({ id }) => addOnIds.includes(id));
  const isHourly = selectedAddOns.some(({ id }) => id === 'hourly');
  const hasTrip = isHourly || distanceKm <= MAX_DISTANCE_KM;
  const trip = {
    market,
    selectedAddOns,
    promo: null,
    distanceM: Math.round(distanceKm * 1000),
    dropoffCount: Number(dropoffCount),
    hours: isHourly ? Number(hours) : null,
  };

  return (
    <Section
      title={t('staff:preview.title')}
      className="w-drawer shrink-0 self-start rounded-card border p-5 shadow-card"
    >
      <div className="space-y-3">
        {children}
        <div className="grid grid-cols-2 gap-3">
          {isHourly ? (
            <Select
              label={t('staff:preview.hours')}
              options={listCountOptions(MAX_RENTAL_HOURS)}
              value={hours}
              onValueChange={setHours}
            />
          ) : (
            <TextField
              label={t('staff:preview.distance')}
              inputMode="decimal"
              value={distanceText}
              error={hasTrip ? null : t('staff:preview.invalidDistance', { max: MAX_DISTANCE_KM })}
              onChange={({ target }) => setDistanceText(target.value)}
              // Inside the vehicle dialog, Enter would save the prices.
              onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
            />
          )}
          <Select
            label={t('staff:preview.dropoffs')}
            options={listCountOptions(MAX_DROPOFF_COUNT)}
            value={dropoffCount}
            onValueChange={setDropoffCount}
          />
        </div>
        <div className="flex flex-wrap gap-2 empty:hidden">
          {offeredAddOns.map(({ id }) => (
            <ToggleChip
              key={id}
              label={t(`catalog.addOns.${id}`)}
              className="text-caption"
              checked={addOnIds.includes(id)}
              onChange={({ target }) =>
                setAddOnIds(target.checked ? [...addOnIds, id] : addOnIds.filter((addOnId) => addOnId !== id))
              }
            />
          ))}
        </div>
        {vehicle && hasTrip && <FareResult input={{ ...trip, vehicleType: vehicle }} name={vehicle.name} />}
        {!vehicle && <p className="border-t pt-3 text-secondary">{t('staff:preview.incomplete')}</p>}
      </div>
    </Section>
  );
}

import type { AddOn, VehicleType } from '@oriole/domain';
import { add } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Button, Section, Select } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { AddOnDialog } from './AddOnDialog';
import { FarePreview } from './FarePreview';
import { AddOnTable, VehicleTypeTable } from './priceTables';
import { VehicleTypeDialog } from './VehicleTypeDialog';

export function PricesPage(): ReactElement {
  const t = useStaffTranslate();
  const { vehicleTypes, formatters } = useScopedMarket();
  const [editedVehicleType, setEditedVehicleType] = useState<VehicleType | 'new' | null>(null);
  const [editedAddOn, setEditedAddOn] = useState<AddOn | null>(null);
  const [previewedId, setPreviewedId] = useState(vehicleTypes[0]?.id);

  const addButton = (
    <Button size="small" icon={add} onClick={() => setEditedVehicleType('new')}>
      {t('staff:prices.addVehicle')}
    </Button>
  );

  return (
    <ConsolePage title={t('staff:pages.prices')}>
      <div className="flex flex-wrap gap-section">
        <div className="min-w-0 flex-1 basis-[40rem] space-y-section">
          <Section title={t('staff:prices.vehicleTypes')} accessory={addButton}>
            <VehicleTypeTable onEdit={setEditedVehicleType} />
          </Section>
          <Section title={t('staff:prices.addOnFees')}>
            <AddOnTable onEdit={setEditedAddOn} />
          </Section>
        </div>
        <FarePreview vehicle={vehicleTypes.find(({ id }) => id === previewedId)}>
          <Select
            label={t('staff:columns.vehicle')}
            options={vehicleTypes.map(({ id, name }) => ({ value: id, label: formatters.localize(name) }))}
            value={previewedId}
            onValueChange={setPreviewedId}
          />
        </FarePreview>
      </div>
      {editedVehicleType && (
        <VehicleTypeDialog
          vehicleType={editedVehicleType === 'new' ? null : editedVehicleType}
          onClose={() => setEditedVehicleType(null)}
        />
      )}
      {editedAddOn && <AddOnDialog addOn={editedAddOn} onClose={() => setEditedAddOn(null)} />}
    </ConsolePage>
  );
}

import { useMarketCatalog } from '@oriole/client/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, TextButton, VehicleArtwork } from '@/components';
import { useDriverContext } from '../DriverContext';
import type { ApplicationStepProps } from './ApplicationStepCard';

export function VehicleSummary({ draft, updateDraft }: ApplicationStepProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useDriverContext().formatters;
  const vehicleType = useMarketCatalog(draft.marketId).data?.vehicleTypes.find(({ id }) => id === draft.vehicleTypeId);

  return (
    <Card isPadded={false} className="py-1 pl-3 pr-4">
      <ListRow
        leading={vehicleType && <VehicleArtwork vehicleClass={vehicleType.vehicleClass} width={88} />}
        title={vehicleType ? localize(vehicleType.name) : t('onboarding.vehicle.title')}
        subtitle={draft.plate}
        trailing={
          <TextButton
            label={t('common.edit')}
            accessibilityLabel={t('onboarding.vehicle.edit')}
            onPress={() => updateDraft({ step: 'vehicle' })}
          />
        }
      />
    </Card>
  );
}

import { useMarketCatalog, useMarkets } from '@oriole/client/markets';
import { plateSchema, type VehicleType } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ChoiceCard,
  FieldError,
  ListRow,
  OptionSheet,
  QueryState,
  SkeletonList,
  Text,
  TextField,
  VehicleArtwork,
} from '@/components';
import { useDriverContext } from '../DriverContext';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationStepCard, type ApplicationStepProps } from './ApplicationStepCard';

const MAX_PLATE_TEXT_LENGTH = 20;

function CityRow({ draft, updateDraft }: ApplicationStepProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useDriverContext().formatters;
  const options = (useMarkets().data ?? []).map(({ id, name }) => ({ value: id, label: localize(name) }));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Card isPadded={false} className="px-4">
      <ListRow
        icon="business-outline"
        title={t('onboarding.vehicle.city')}
        value={options.find(({ value }) => value === draft.marketId)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('onboarding.vehicle.city')}
        options={options}
        value={draft.marketId}
        onChange={(marketId) => updateDraft({ marketId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

function VehicleChoice({
  vehicleType,
  isSelected,
  onPress,
}: {
  vehicleType: VehicleType;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { localize } = useDriverContext().formatters;
  return (
    <ChoiceCard isSelected={isSelected} onPress={onPress} className="grow basis-[45%] items-center">
      <VehicleArtwork vehicleClass={vehicleType.vehicleClass} width={104} />
      <Text weight="semibold" maxFontSizeMultiplier={1.4} className="text-center">
        {localize(vehicleType.name)}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {t('onboarding.vehicle.capacity', { maxKg: vehicleType.maxKg.toLocaleString('en') })}
      </Text>
    </ChoiceCard>
  );
}

export function VehicleStep({ draft, updateDraft }: ApplicationStepProps): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useMarketCatalog(draft.marketId);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const vehicleTypes = catalogQuery.data?.vehicleTypes.filter(({ active }) => active) ?? [];
  const hasVehicleType = vehicleTypes.some(({ id }) => id === draft.vehicleTypeId);
  const plate = plateSchema.safeParse(draft.plate).data;

  function continueToDocuments(): void {
    setAreErrorsVisible(true);
    if (hasVehicleType && plate) {
      updateDraft({ plate, step: 'documents' });
    }
  }

  return (
    <ApplicationScreen footer={<Button label={t('common.continue')} onPress={continueToDocuments} />}>
      <ApplicationStepCard step="vehicle" />
      <CityRow draft={draft} updateDraft={updateDraft} />
      <TextField
        label={t('onboarding.vehicle.plate')}
        value={draft.plate}
        onChangeText={(text) => updateDraft({ plate: text })}
        error={areErrorsVisible && !plate ? t('onboarding.vehicle.plateInvalid') : undefined}
        maxLength={MAX_PLATE_TEXT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {areErrorsVisible && !hasVehicleType && <FieldError message={t('onboarding.vehicle.typeRequired')} />}
      <QueryState query={catalogQuery} skeleton={<SkeletonList variant="card" rowCount={2} />}>
        {() => (
          <View role="radiogroup" aria-label={t('onboarding.vehicle.title')} className="flex-row flex-wrap gap-3">
            {vehicleTypes.map((vehicleType) => (
              <VehicleChoice
                key={vehicleType.id}
                vehicleType={vehicleType}
                isSelected={vehicleType.id === draft.vehicleTypeId}
                onPress={() => updateDraft({ vehicleTypeId: vehicleType.id })}
              />
            ))}
          </View>
        )}
      </QueryState>
    </ApplicationScreen>
  );
}

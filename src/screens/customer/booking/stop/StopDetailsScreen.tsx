import { zodResolver } from '@hookform/resolvers/zod';
import { createStopFormValues, useStopFormSchema } from '@oriole/client/booking';
import { useCurrentUser } from '@oriole/client/core';
import type { Market } from '@oriole/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Screen } from '@/components';
import type { BookingStackParamList } from '@/routes/bookingRouteTypes';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { CatalogGate } from '../CatalogGate';
import { DraftStopFooter } from './DraftStopFooter';
import { PlaceHeader } from './PlaceHeader';
import { SavedAddressFooter } from './SavedAddressFooter';
import { StopFields } from './StopFields';
import { useGuardedExit } from './useGuardedExit';
import { useStopTarget } from './useStopTarget';

type StopDetailsProps = BookingStackParamList['StopDetails'] & { market: Market };

function StopDetails({ market, target, place, details }: StopDetailsProps): ReactElement {
  const navigation = useCustomerNavigation();
  const user = useCurrentUser().data;
  const { title, badge, existing } = useStopTarget(market.id, target);
  const ownContact = target.kind === 'pickup' && { contactName: user?.name, contactPhone: user?.phone };

  const form = useForm({
    resolver: zodResolver(useStopFormSchema(market)),
    values: createStopFormValues(market, { ...ownContact, ...existing, ...details }),
    resetOptions: { keepDirtyValues: true },
  });
  const hasMoved = existing !== undefined && (existing.lat !== place.lat || existing.lng !== place.lng);
  const { discardDialog, exit } = useGuardedExit(form.formState.isDirty || hasMoved);
  const Footer = target.kind === 'saved' ? SavedAddressFooter : DraftStopFooter;

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      contentClassName="gap-4"
      footer={<Footer market={market} target={target} place={place} handleSubmit={form.handleSubmit} exit={exit} />}
    >
      <PlaceHeader market={market} target={target} place={place} badge={badge} />
      <StopFields
        form={form}
        market={market}
        kind={target.kind}
        isNewRecipient={target.kind === 'dropoff' && !existing && !details}
      />
      {discardDialog}
    </Screen>
  );
}

export function StopDetailsScreen({
  route,
}: NativeStackScreenProps<BookingStackParamList, 'StopDetails'>): ReactElement {
  return (
    <CatalogGate title={route.params.place.title}>
      {({ market }) => <StopDetails market={market} {...route.params} />}
    </CatalogGate>
  );
}

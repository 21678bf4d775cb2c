import { zodResolver } from '@hookform/resolvers/zod';
import {
  createStopFormValues,
  toStopAddress,
  useDraftActions,
  useSavedAddressActions,
  useStopFormSchema,
  type AddressSuggestion,
  type StopFormOutput,
  type StopFormValues,
} from '@oriole/client/booking';
import { getStopLabel } from '@oriole/client/formatting';
import type { Coordinate, Market, Place } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import {
  AmountField,
  Button,
  Checkbox,
  Dialog,
  PhoneField,
  TextArea,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { AddressSearch } from './AddressSearch';
import { PinMap, PinnedAddress } from './PinMap';
import { usePinnedPlace } from './usePinnedPlace';

export interface StopEditor {
  /** Null for a new stop. */
  stopId: string | null;
  seq: number;
  /** Null starts with the pin at `near`. */
  place: Place | null;
  values: Partial<StopFormValues>;
}

interface StopDialogProps {
  market: Market;
  editor: StopEditor;
  near: Coordinate;
  onClose: () => void;
}

export function StopDialog({ market, editor, near, onClose }: StopDialogProps): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { setPickup, addDropoff, updateStop } = useDraftActions(market.id);
  const savedAddressActions = useSavedAddressActions(market.id);
  const pin = usePinnedPlace(market, editor.place, near);
  const { register, handleSubmit, reset, control, formState } = useForm({
    resolver: zodResolver(useStopFormSchema(market)),
    defaultValues: createStopFormValues(market, editor.values),
  });
  const { errors, isDirty } = formState;
  const isSaved = useWatch({ control, name: 'isSaved' });
  const { requestClose, discardDialog } = useDiscardGuard(isDirty || pin.isChanged, onClose);
  const isPickup = editor.seq === 0;

  function selectSuggestion({ place, details }: AddressSuggestion): void {
    pin.selectPlace(place);
    if (details) {
      reset(({ codAmountText }) => createStopFormValues(market, { ...details, codAmountText }));
    }
  }

  function saveStop(output: StopFormOutput): void {
    if (!pin.place) {
      return;
    }
    const address = toStopAddress(pin.place, output);
    const stop = { ...address, codAmountText: isPickup ? '' : output.codAmountText };
    if (editor.stopId) {
      updateStop(editor.stopId, stop);
    } else {
      (isPickup ? setPickup : addDropoff)({ ...stop, requestedDeliveryAt: null });
    }
    if (output.isSaved) {
      savedAddressActions.save
        .mutateAsync({ address, label: output.label })
        .catch(() => toast.error(t('booking.saved.saveFailed')));
    }
    onClose();
  }

  return (
    <Dialog
      title={getStopLabel({ kind: isPickup ? 'pickup' : 'dropoff', seq: editor.seq }, t)}
      width="large"
      onClose={requestClose}
      onSubmit={handleSubmit(saveStop)}
      footer={
        <>
          <Button variant="secondary" onClick={requestClose}>
            {t('common.cancel')}
          </Button>
          <Button type="submit" isLoading={pin.isLoading} disabled={!pin.place && !pin.isLoading}>
            {t('booking.stop.save')}
          </Button>
        </>
      }
    >
      <div className="grid gap-6 md:grid-cols-2">
        <div className="space-y-4">
          <AddressSearch
            label={t('web:booking.changeAddress')}
            market={market}
            near={near}
            onSelect={selectSuggestion}
          />
          <PinMap market={market} seq={editor.seq} pin={pin} />
        </div>
        <div className="grid grid-cols-2 content-start gap-x-3 gap-y-4">
          <div className="col-span-2">
            <PinnedAddress market={market} pin={pin} />
          </div>
          <TextField
            label={t('booking.stop.contactName')}
            data-autofocus
            autoComplete="off"
            error={errors.contactName?.message}
            {...register('contactName')}
          />
          <PhoneField
            label={t('booking.stop.contactPhone')}
            callingCode={market.callingCode}
            error={errors.contactPhone?.message}
            {...register('contactPhone')}
          />
          <TextField
            label={t('booking.stop.unit')}
            isOptional
            className={isPickup ? 'col-span-2' : undefined}
            error={errors.unit?.message}
            {...register('unit')}
          />
          {!isPickup && (
            <AmountField
              label={t('booking.stop.codAmount')}
              isOptional
              market={market}
              error={errors.codAmountText?.message}
              {...register('codAmountText')}
            />
          )}
          <TextArea
            label={t('booking.stop.note')}
            isOptional
            rows={2}
            className="col-span-2"
            error={errors.note?.message}
            {...register('note')}
          />
          <Checkbox
            label={t('booking.stop.saveAddress')}
            className="min-h-button-compact self-start"
            {...register('isSaved')}
          />
          {isSaved && (
            <TextField
              label={t('booking.stop.label')}
              isLabelHidden
              placeholder={t('booking.stop.labelPlaceholder')}
              error={errors.label?.message}
              {...register('label')}
            />
          )}
        </div>
      </div>
      {discardDialog}
    </Dialog>
  );
}

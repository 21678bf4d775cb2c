import { toStopAddress, useSavedAddressActions } from '@oriole/client/booking';
import { useIsOnline } from '@oriole/client/core';
import { tokens } from '@oriole/client/design';
import { useErrorMessage } from '@oriole/client/formatting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, IconButton, Notice } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import type { StopFooterProps } from './stopFooterProps';

export function SavedAddressFooter({ market, target, place, handleSubmit, exit }: StopFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage(market);
  const { save, remove } = useSavedAddressActions(market.id);
  const [isRemoveRequested, setIsRemoveRequested] = useState(false);
  const addressId = target.id ?? undefined;
  const error = save.error ?? remove.error;
  const onSuccess = (): void => exit(() => navigation.popTo('SavedAddresses'));

  const submitForm = handleSubmit((output) =>
    save.mutate({ id: addressId, label: output.label, address: toStopAddress(place, output) }, { onSuccess }),
  );

  return (
    <>
      {error && <Notice tone="error" message={describeError(error)} />}
      <View className="flex-row items-center gap-2">
        {addressId !== undefined && (
          <>
            <IconButton
              icon="trash-outline"
              variant="destructive"
              size={tokens.size.button}
              label={t('booking.saved.remove')}
              isDisabled={!isOnline || remove.isPending}
              onPress={() => setIsRemoveRequested(true)}
            />
            <Dialog
              isVisible={isRemoveRequested}
              title={t('booking.saved.removeTitle')}
              message={t('booking.saved.removeMessage', { name: place.title })}
              confirmLabel={t('common.remove')}
              isDestructive
              onConfirm={() => {
                setIsRemoveRequested(false);
                remove.mutate(addressId, { onSuccess });
              }}
              onCancel={() => setIsRemoveRequested(false)}
            />
          </>
        )}
        <Button
          label={t('booking.saved.save')}
          isLoading={save.isPending}
          isDisabled={!isOnline}
          onPress={() => void submitForm()}
          className="flex-1"
        />
      </View>
    </>
  );
}

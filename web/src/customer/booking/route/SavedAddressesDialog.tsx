import { describeStop, getSavedAddressName, useSavedAddressActions, useSavedAddresses } from '@oriole/client/booking';
import { joinDetails, useErrorMessage } from '@oriole/client/formatting';
import type { SavedAddress } from '@oriole/domain';
import { trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Dialog, IconButton, QueryState } from '../../../components';

export function SavedAddressesDialog({ marketId, onClose }: { marketId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const addressesQuery = useSavedAddresses(marketId);
  const { remove } = useSavedAddressActions(marketId);
  const [addressToRemove, setAddressToRemove] = useState<SavedAddress | null>(null);

  return (
    <Dialog title={t('booking.saved.title')} width="medium" onClose={onClose}>
      <QueryState query={addressesQuery}>
        {(addresses) => (
          <ul className="divide-y">
            {addresses.length === 0 && <li className="text-secondary">{t('booking.saved.emptyTitle')}</li>}
            {addresses.map((address) => (
              <li key={address.id} className="flex items-center gap-3 py-2">
                <div className="min-w-0 flex-1 break-words">
                  <p className="font-semibold">{getSavedAddressName(address)}</p>
                  <p className="text-caption text-muted">{joinDetails(address.address, describeStop(address))}</p>
                </div>
                <IconButton
                  variant="plain"
                  icon={trashOutline}
                  label={t('booking.route.removeStop', { title: getSavedAddressName(address) })}
                  onClick={() => setAddressToRemove(address)}
                />
              </li>
            ))}
          </ul>
        )}
      </QueryState>
      {addressToRemove && (
        <ConfirmDialog
          title={t('booking.saved.removeTitle')}
          description={t('booking.saved.removeMessage', { name: getSavedAddressName(addressToRemove) })}
          confirmLabel={t('booking.saved.remove')}
          isDestructive
          isLoading={remove.isPending}
          error={remove.error && getErrorMessage(remove.error)}
          onConfirm={() => remove.mutate(addressToRemove.id, { onSuccess: () => setAddressToRemove(null) })}
          onClose={() => setAddressToRemove(null)}
        />
      )}
    </Dialog>
  );
}

import { useAddressSearch, type AddressSuggestion } from '@oriole/client/booking';
import type { Market } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../components';
import { SuggestionContent } from './AddressSearch';
import { SavedAddressesDialog } from './SavedAddressesDialog';

const MAX_ADDRESS_COUNT = 6;

interface KnownAddressesProps {
  market: Market;
  onSelect: (suggestion: AddressSuggestion) => void;
}

/** The first saved and recent addresses. The search field finds the others. */
export function KnownAddresses({ market, onSelect }: KnownAddressesProps): ReactElement | null {
  const { t } = useTranslation(['translation', 'web']);
  const [isEditing, setIsEditing] = useState(false);
  const { suggestions } = useAddressSearch({ market, text: '', near: null });

  const editButton = suggestions.some(({ kind }) => kind === 'saved') && (
    <Button variant="ghost" size="small" className="-my-2 -mr-3" onClick={() => setIsEditing(true)}>
      {t('common.edit')}
    </Button>
  );

  if (suggestions.length === 0 && !isEditing) {
    return null;
  }
  return (
    <Section title={t('web:booking.knownAddresses')} accessory={editButton} className="pt-2">
      <ul className="-mx-2.5">
        {suggestions.slice(0, MAX_ADDRESS_COUNT).map((suggestion) => (
          <li key={suggestion.key}>
            <button
              type="button"
              className="flex w-full items-center gap-3 rounded-inset px-2.5 py-2 transition hover:bg-surface-selected"
              onClick={() => onSelect(suggestion)}
            >
              <SuggestionContent suggestion={suggestion} market={market} />
            </button>
          </li>
        ))}
      </ul>
      {isEditing && <SavedAddressesDialog marketId={market.id} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

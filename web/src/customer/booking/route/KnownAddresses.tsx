import { useAddressSearch, type AddressSuggestion } from '@oriole/client/booking';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import { SuggestionContent } from './AddressSearch';

const MAX_ADDRESS_COUNT = 6;

interface KnownAddressesProps {
  market: Market;
  onSelect: (suggestion: AddressSuggestion) => void;
}

/** The first saved and recent addresses. The search field finds the others. */
export function KnownAddresses({ market, onSelect }: KnownAddressesProps): ReactElement | null {
  const { t } = useTranslation('web');
  const { suggestions } = useAddressSearch({ market, text: '', near: null });

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title={t('booking.knownAddresses')} className="pt-2">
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
    </Section>
  );
}

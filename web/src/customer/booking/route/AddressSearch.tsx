import { Combobox, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import { splitByMatch, useAddressSearch, type AddressSuggestion } from '@oriole/client/booking';
import { useErrorMessage, useFormatters } from '@oriole/client/formatting';
import { TEXT_LIMITS, type Coordinate, type Market } from '@oriole/domain';
import { clsx } from 'clsx';
import { bookmarkOutline, locationOutline, searchOutline, timeOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTROL_CLASSES, Field, getControlFrameClasses, Icon, POPUP_CLASSES, Spinner } from '../../../components';

const SUGGESTION_ICONS = { saved: bookmarkOutline, recent: timeOutline, result: locationOutline };

interface SuggestionContentProps {
  suggestion: AddressSuggestion;
  market: Market;
  typedText?: string;
}

export function SuggestionContent({ suggestion, market, typedText = '' }: SuggestionContentProps): ReactElement {
  const { formatDistance } = useFormatters(market);
  return (
    <>
      <span className="flex size-9 shrink-0 items-center justify-center rounded-pill bg-surface-muted">
        <Icon icon={SUGGESTION_ICONS[suggestion.kind]} size="sm" />
      </span>
      <span className="min-w-0 flex-1 text-left">
        <span className="block truncate font-medium">
          {splitByMatch(suggestion.title, typedText).map(({ text, isMatch }, index) =>
            isMatch ? <b key={index}>{text}</b> : text,
          )}
        </span>
        <span className="block truncate text-caption text-secondary">{suggestion.subtitle}</span>
      </span>
      {suggestion.distanceM !== null && (
        <span className="text-caption tabular-nums text-secondary">{formatDistance(suggestion.distanceM)}</span>
      )}
    </>
  );
}

interface AddressSearchProps {
  label: string;
  market: Market;
  near: Coordinate | null;
  onSelect: (suggestion: AddressSuggestion) => void;
}

export function AddressSearch({ label, market, near, onSelect }: AddressSearchProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage(market);
  const [text, setText] = useState('');
  const { suggestions, isSearching, hasNoMatch, error } = useAddressSearch({ market, text, near });
  const noMatchMessage = hasNoMatch ? t('booking.search.noMatchMessage') : null;

  function handleSelect(suggestion: AddressSuggestion | null): void {
    if (suggestion) {
      setText('');
      onSelect(suggestion);
    }
  }

  return (
    <Field
      label={label}
      error={
        error ? getErrorMessage(error) : noMatchMessage && `${t('booking.search.noMatchTitle')} · ${noMatchMessage}`
      }
    >
      {(attributes) => (
        <Combobox value={null} onChange={handleSelect}>
          <div className={clsx(getControlFrameClasses(attributes['aria-invalid']), 'rounded-pill')}>
            <span className="pointer-events-none absolute left-4 flex w-5 justify-center text-muted">
              {isSearching ? <Spinner /> : <Icon icon={searchOutline} />}
            </span>
            <ComboboxInput
              {...attributes}
              aria-label={label}
              value={text}
              maxLength={TEXT_LIMITS.searchQuery}
              autoComplete="off"
              placeholder={t('booking.search.placeholder')}
              className={clsx(CONTROL_CLASSES, 'pl-11 pr-4')}
              onChange={(event) => setText(event.target.value)}
            />
          </div>
          <ComboboxOptions
            modal={false}
            anchor={{ to: 'bottom', gap: 8, padding: 16 }}
            className={clsx(POPUP_CLASSES, 'w-[var(--input-width)] empty:invisible')}
          >
            {suggestions.map((suggestion) => (
              <ComboboxOption
                key={suggestion.key}
                value={suggestion}
                className="flex cursor-pointer items-center gap-3 rounded-inset px-2.5 py-2 data-[focus]:bg-banner"
              >
                <SuggestionContent suggestion={suggestion} market={market} typedText={text} />
              </ComboboxOption>
            ))}
          </ComboboxOptions>
        </Combobox>
      )}
    </Field>
  );
}

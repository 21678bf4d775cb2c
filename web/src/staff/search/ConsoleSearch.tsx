import { Combobox, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import { useClient } from '@oriole/client/core';
import { joinDetails, useErrorMessage } from '@oriole/client/formatting';
import { TEXT_LIMITS } from '@oriole/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { searchOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useDebounce } from 'use-debounce';
import {
  Artwork,
  CONTROL_CLASSES,
  getControlFrameClasses,
  Icon,
  OrderStateTag,
  Plate,
  POPUP_CLASSES,
  Spinner,
} from '../../components';
import { useStaffTranslate } from '../locales';
import { describeOrderRoute } from '../order/orderDescriptions';
import { ORDER_PARAM, staffPaths } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';
import { UserSummary } from '../shared/users';
import { useIdParam } from '../shared/useUrlParam';
import { searchRecords, type SearchResult } from './searchRecords';
import { parseSearchTerms } from './searchTerms';

const DEBOUNCE_MS = 250;

function ResultSummary({ result }: { result: SearchResult }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  if (result.kind === 'driver') {
    return (
      <>
        <UserSummary userId={result.driver.userId} />
        {result.driver.plate && <Plate plate={result.driver.plate} />}
      </>
    );
  }
  const { order } = result;
  return (
    <>
      <Artwork name={`vehicle-${order.vehicleClass}`} className="w-10" />
      <span className="min-w-0 flex-1">
        <span className="block truncate font-semibold">{joinDetails(order.reference, order.customerName)}</span>
        <span className="block truncate text-caption text-secondary">
          {joinDetails(formatters.formatDay(order.createdAt), describeOrderRoute(order, t))}
        </span>
      </span>
      <OrderStateTag state={order.state} />
    </>
  );
}

export function ConsoleSearch({ className }: { className: string }): ReactElement {
  const t = useStaffTranslate();
  const { firestore } = useClient();
  const { market } = useScopedMarket();
  const getErrorMessage = useErrorMessage();
  const navigate = useNavigate();
  const [, selectOrder] = useIdParam(ORDER_PARAM);
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);

  const terms = parseSearchTerms(text, market.countryCode);
  // The key follows the current text, so Enter can never open a result of an earlier text.
  const { data: results, error } = useQuery({
    queryKey: ['consoleSearch', terms],
    queryFn: terms && text === debouncedText ? () => searchRecords(firestore, terms) : skipToken,
    gcTime: 0,
  });
  const isSearching = terms !== null && !results && !error;

  function openResult(result: SearchResult | null): void {
    if (result?.kind === 'order') {
      selectOrder(result.id);
    } else if (result) {
      void navigate(staffPaths.driver(result.id));
    }
  }

  function getStatusMessage(): string {
    if (error) {
      return getErrorMessage(error);
    }
    if (!terms) {
      return t('staff:search.hint');
    }
    return t(isSearching ? 'staff:search.searching' : 'staff:search.noResults');
  }

  return (
    <Combobox<SearchResult | null> value={null} onChange={openResult} onClose={() => setText('')}>
      <div className={clsx(getControlFrameClasses(false), 'min-w-0 rounded-pill px-4', className)}>
        {isSearching ? <Spinner /> : <Icon icon={searchOutline} size="sm" className="text-muted" />}
        <ComboboxInput
          aria-label={t('staff:search.label')}
          placeholder={t('staff:search.label')}
          autoComplete="off"
          maxLength={TEXT_LIMITS.searchQuery}
          className={CONTROL_CLASSES}
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
        <ComboboxOptions modal={false} className={clsx(POPUP_CLASSES, 'absolute right-0 top-full mt-2 w-[26rem]')}>
          {results?.map((result) => (
            <ComboboxOption
              key={result.id}
              value={result}
              className="flex cursor-pointer items-center justify-between gap-3 rounded-inset px-3 py-2 data-[focus]:bg-banner"
            >
              <ResultSummary result={result} />
            </ComboboxOption>
          ))}
          {!results?.length && (
            <ComboboxOption value={null} disabled className="px-3 py-2.5 text-secondary">
              {getStatusMessage()}
            </ComboboxOption>
          )}
        </ComboboxOptions>
      </div>
    </Combobox>
  );
}

import { splitByMatch, type AddressSearch, type AddressSuggestion } from '@oriole/client/booking';
import { joinDetails, useErrorMessage, useFormatters } from '@oriole/client/formatting';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Divider,
  EmptyState,
  ErrorState,
  IconBadge,
  Notice,
  SkeletonList,
  Text,
  TextButton,
  Touchable,
  type IconName,
} from '@/components';

/** Small enough for the message to stay above the keyboard. */
const ARTWORK_WIDTH = 110;

const SUGGESTION_ICONS: Record<AddressSuggestion['kind'], IconName> = {
  saved: 'bookmark',
  recent: 'time-outline',
  result: 'location-outline',
};

interface SuggestionRowProps {
  market: Market;
  suggestion: AddressSuggestion;
  text: string;
  onPress: () => void;
}

function SuggestionRow({ market, suggestion, text, onPress }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters(market);
  const { kind, title, subtitle, distanceM } = suggestion;
  const distance = distanceM ? formatDistance(distanceM) : null;

  return (
    <Touchable
      aria-label={joinDetails(title, subtitle, kind !== 'result' && t(`booking.search.${kind}`), distance)}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 py-2"
    >
      <IconBadge name={SUGGESTION_ICONS[kind]} tone={kind === 'result' ? 'neutral' : 'warning'} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text numberOfLines={2} className="flex-1">
            {splitByMatch(title, text).map((part, index) => (
              <Text key={index} weight={part.isMatch ? 'bold' : 'medium'}>
                {part.text}
              </Text>
            ))}
          </Text>
          <Text variant="caption" tone="muted" isTabular>
            {distance}
          </Text>
        </View>
        {subtitle !== '' && (
          <Text variant="bodySmall" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function EmptySuggestions({ search }: { search: AddressSearch }): ReactElement {
  const { t } = useTranslation();
  if (search.isSearching) {
    return <SkeletonList rowCount={5} variant="row" />;
  }
  if (search.error) {
    return <ErrorState error={search.error} onRetry={search.refetch} artworkWidth={ARTWORK_WIDTH} />;
  }
  return (
    <EmptyState
      artwork={search.hasNoMatch ? 'noDriver' : 'parcels'}
      artworkWidth={ARTWORK_WIDTH}
      title={t(search.hasNoMatch ? 'booking.search.noMatchTitle' : 'booking.search.emptyTitle')}
      message={t(search.hasNoMatch ? 'booking.search.noMatchMessage' : 'booking.search.emptyMessage')}
    />
  );
}

interface SuggestionListProps {
  market: Market;
  search: AddressSearch;
  text: string;
  onSelect: (suggestion: AddressSuggestion) => void;
}

export function SuggestionList({ market, search, text, onSelect }: SuggestionListProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage(market);
  const { suggestions, error, refetch } = search;
  const partialFailure = error && suggestions.length > 0 && (
    <Notice
      tone="error"
      message={describeError(error)}
      accessory={<TextButton label={t('common.retry')} tone="default" onPress={refetch} />}
    />
  );

  return (
    <FlatList
      data={suggestions}
      renderItem={({ item }) => (
        <SuggestionRow market={market} suggestion={item} text={text} onPress={() => onSelect(item)} />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<EmptySuggestions search={search} />}
      ListFooterComponent={partialFailure || null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-gutter pb-2"
    />
  );
}

import { describeStop, getSavedAddressName, toPlace, useSavedAddresses } from '@oriole/client/booking';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import type { Market, SavedAddress } from '@oriole/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, EmptyState, IconBadge, ListRow, QueryState, Screen, SkeletonList } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { CatalogGate } from '../CatalogGate';

function SavedAddressRow({ address }: { address: SavedAddress }): ReactElement {
  const navigation = useCustomerNavigation();
  return (
    <ListRow
      leading={<IconBadge name="bookmark" tone="warning" />}
      title={getSavedAddressName(address)}
      subtitle={joinDetails(address.label && address.title, describeStop(address))}
      onPress={() =>
        navigation.navigate('StopDetails', { target: { kind: 'saved', id: address.id }, place: toPlace(address) })
      }
      className="min-h-16"
    />
  );
}

function SavedAddresses({ market }: { market: Market }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { localize } = useFormatters(market);
  const query = useSavedAddresses(market.id);
  const addAction = {
    label: t('booking.saved.add'),
    onPress: () => navigation.navigate('AddressSearch', { target: { kind: 'saved', id: null } }),
  };
  const hasAddresses = Boolean(query.data?.length);

  return (
    <Screen
      title={t('booking.saved.title')}
      subtitle={localize(market.name)}
      onBack={navigation.goBack}
      isScrollable={!hasAddresses}
      footer={hasAddresses && <Button icon="add" {...addAction} />}
    >
      <QueryState query={query} skeleton={<SkeletonList rowCount={4} variant="row" />}>
        {(addresses) =>
          hasAddresses ? (
            <FlashList
              data={addresses}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <SavedAddressRow address={item} />}
              ItemSeparatorComponent={Divider}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          ) : (
            <EmptyState
              artwork="parcels"
              title={t('booking.saved.emptyTitle')}
              message={t('booking.saved.emptyMessage')}
              action={addAction}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export function SavedAddressesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CatalogGate title={t('booking.saved.title')}>{({ market }) => <SavedAddresses market={market} />}</CatalogGate>
  );
}

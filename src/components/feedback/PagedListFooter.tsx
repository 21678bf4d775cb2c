import type { PagedList } from '@oriole/client/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../buttons/Button';
import { SkeletonList } from './Skeleton';

/** Shows that the next page is loading, or offers to load it again after a failure. */
export function PagedListFooter({ list }: { list: PagedList<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-gutter pb-4">
      {list.isLoadingMore && <SkeletonList rowCount={1} variant="row" />}
      {!list.isLoadingMore && list.hasMore && list.error && (
        <Button variant="muted" size="compact" label={t('common.retry')} onPress={list.loadMore} />
      )}
    </View>
  );
}

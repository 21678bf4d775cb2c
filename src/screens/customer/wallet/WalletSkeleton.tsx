import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components';

export function WalletSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="gap-3">
        <Skeleton className="h-28 rounded-balance-card" />
        <Skeleton className="mt-3 h-5 w-24" />
        <Skeleton className="h-button-compact rounded-pill" />
        <Skeleton className="h-button rounded-card" />
        <Skeleton className="h-button rounded-pill" />
      </View>
    </SkeletonGroup>
  );
}

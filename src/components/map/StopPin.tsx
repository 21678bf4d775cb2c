import { tokens } from '@oriole/client/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StopBadge, type StopBadgeProps } from '../delivery/StopBadge';

/** A badge on a stem. Its bottom edge is the position. */
export function StopPin(stop: StopBadgeProps): ReactElement {
  return (
    <View className="items-center">
      <View
        className="rounded-pill border-2 border-foreground bg-foreground"
        style={{ boxShadow: tokens.shadow.callout }}
      >
        <StopBadge size={28} {...stop} />
      </View>
      <View className="h-1.5 w-0.5 bg-foreground" />
      <View className="h-2 w-2 rounded-pill border-2 border-foreground bg-background" />
    </View>
  );
}

import { tokens } from '@oriole/client/design';
import type { Coordinate } from '@oriole/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps } from '@/services';
import { MatchingPulse } from '../artwork/MatchingPulse';
import { StopBadge, type StopBadgeProps } from '../delivery/StopBadge';
import { Text } from '../foundation/Text';
import { StopPin } from './StopPin';

export interface MapMarker extends Omit<MapMarkerProps, 'children' | 'zIndex'> {
  element: ReactElement;
  /** Draws it above the vehicle, which would otherwise cover the callout's text. */
  hasCallout?: boolean;
}

interface StopMarkerOptions {
  id: string;
  coordinate: Coordinate;
  stop: StopBadgeProps;
  callout?: string;
}

function Callout({ text }: { text: string }): ReactElement {
  return (
    <View
      className="h-7 justify-center rounded-callout bg-background px-2.5"
      style={{ boxShadow: tokens.shadow.callout }}
    >
      <Text variant="caption" weight="semibold" numberOfLines={1} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

/** A pending drop-off is a pin with its callout above; any other stop is a disc with its callout below. */
export function createStopMarker({ id, coordinate, stop, callout }: StopMarkerOptions): MapMarker {
  const hasCallout = Boolean(callout);
  if (stop.kind === 'dropoff' && (stop.status ?? 'pending') === 'pending') {
    const element = (
      <View className="items-center gap-1.5">
        {callout ? <Callout text={callout} /> : null}
        <StopPin {...stop} />
      </View>
    );
    return { id, coordinate, anchor: 'bottom', element, hasCallout };
  }
  const element = (
    <View className="items-center gap-1.5">
      {/* A spacer as tall as the callout keeps the disc on the anchor. */}
      {callout ? <View className="h-7" /> : null}
      <View
        className="rounded-pill border-2 border-background bg-background"
        style={{ boxShadow: tokens.shadow.callout }}
      >
        <StopBadge size={28} {...stop} />
      </View>
      {callout ? <Callout text={callout} /> : null}
    </View>
  );
  return { id, coordinate, anchor: 'center', element, hasCallout };
}

export function createPulseMarker(coordinate: Coordinate): MapMarker {
  return { id: 'matching-pulse', coordinate, anchor: 'center', element: <MatchingPulse /> };
}

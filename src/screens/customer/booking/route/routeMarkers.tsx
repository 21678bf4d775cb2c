import type { LabelledStop } from '@oriole/client/booking';
import { View } from 'react-native';
import { createStopMarker, StopBadge, type MapMarker } from '@/components';

/** More pins than this hide each other and the route on a phone's map. */
const MAX_PIN_COUNT = 5;
/** A shorter window leaves the map too little room for pins. */
const MIN_WINDOW_HEIGHT_FOR_PINS = 700;
const COMPACT_BADGE_SIZE = 20;

export function listRouteMarkers(stops: LabelledStop[], windowHeight: number): MapMarker[] {
  const hasRoomForPins = stops.length <= MAX_PIN_COUNT && windowHeight >= MIN_WINDOW_HEIGHT_FOR_PINS;
  return stops.map(({ id, lat, lng, kind, seq, error }) => {
    const coordinate = { lat, lng };
    const stop = { kind, number: seq, status: error ? 'failed' : 'pending' } as const;
    if (hasRoomForPins) {
      return createStopMarker({ id, coordinate, stop });
    }
    const element = (
      <View className="rounded-pill border-2 border-foreground bg-foreground">
        <StopBadge {...stop} size={COMPACT_BADGE_SIZE} />
      </View>
    );
    return { id, coordinate, anchor: 'center', element };
  });
}

import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import matchingPulse from '@/assets/animations/matching-pulse.json';

const STATIC_RING_SCALES = [1, 0.7, 0.4];

export function MatchingPulse({ size = 280 }: { size?: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const frame = { width: size, height: size };
  return (
    <View aria-hidden pointerEvents="none" className="items-center justify-center" style={frame}>
      {isMotionReduced ? (
        STATIC_RING_SCALES.map((scale) => (
          <View
            key={scale}
            className="absolute rounded-pill border border-brand/50 bg-brand/15"
            style={{ width: size * scale, height: size * scale }}
          />
        ))
      ) : (
        <LottieView source={matchingPulse} autoPlay loop style={frame} />
      )}
    </View>
  );
}

import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import successTick from '@/assets/animations/success-tick.json';
import { IconBadge } from '../foundation/IconBadge';

/** The disc's share of the animation's canvas. */
const DISC_SCALE = 0.7;

export function SuccessTick({ size = 120 }: { size?: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const frame = { width: size, height: size };
  return (
    <View aria-hidden className="items-center justify-center" style={frame}>
      {isMotionReduced ? (
        <IconBadge name="checkmark" tone="brand" size={size * DISC_SCALE} />
      ) : (
        <LottieView source={successTick} autoPlay loop={false} style={frame} />
      )}
    </View>
  );
}

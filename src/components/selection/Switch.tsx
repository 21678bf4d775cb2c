import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getHitSlop } from '../buttons/Touchable';
import { Selectable } from './Selectable';

const { width, height, thumb } = tokens.size.switch;
const THUMB_INSET = (height - thumb) / 2;
const THUMB_TRAVEL = width - height;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onValueChange, isDisabled = false }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Selectable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={getHitSlop(height)}
      onPress={() => onValueChange(!value)}
      className={clsx('rounded-pill', value ? 'bg-brand' : 'bg-control-border', isDisabled && 'opacity-50')}
      style={{ width, height, padding: THUMB_INSET }}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx('rounded-pill', value ? 'bg-foreground' : 'bg-background')}
          style={{ width: thumb, height: thumb, boxShadow: tokens.shadow.callout }}
        />
      </Animated.View>
    </Selectable>
  );
}

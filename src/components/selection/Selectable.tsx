import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { useServices } from '@/services';
import { Touchable } from '../buttons/Touchable';

/** The base of every selection control: a `Touchable` that plays the selection haptic. */
export function Selectable({ onPress, ...props }: PressableProps & { onPress: () => void }): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.play('selection');
    onPress();
  }

  return <Touchable onPress={handlePress} {...props} />;
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '@/services';
import { Touchable } from '../buttons/Touchable';
import { SurfaceProvider, useSurface } from '../foundation/surface';

const UNSELECTED_CLASSES = {
  light: 'border border-hairline bg-background p-3',
  dark: 'border border-dark-hairline bg-dark-surface p-3',
};
// One pixel less padding makes up for the thicker border, so that selecting moves nothing.
const SELECTED_CLASS = 'border-2 border-brand bg-surface-selected p-[11px]';

export interface ChoiceCardProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function ChoiceCard({
  isSelected,
  onPress,
  children,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ChoiceCardProps): ReactElement {
  const surface = useSurface();
  const { haptics } = useServices();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      className={clsx(
        'min-h-touch-target rounded-card',
        isSelected ? SELECTED_CLASS : UNSELECTED_CLASSES[surface],
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <SurfaceProvider value={isSelected ? 'light' : surface}>{children}</SurfaceProvider>
    </Touchable>
  );
}

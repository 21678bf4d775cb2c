import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { SurfaceProvider, useSurface } from '../foundation/surface';
import { Selectable } from './Selectable';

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
  return (
    <Selectable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-touch-target rounded-card',
        isSelected ? SELECTED_CLASS : UNSELECTED_CLASSES[surface],
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <SurfaceProvider value={isSelected ? 'light' : surface}>{children}</SurfaceProvider>
    </Selectable>
  );
}

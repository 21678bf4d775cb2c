import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { getHitSlop } from '../buttons/Touchable';
import { Icon, type IconName } from '../foundation/Icon';
import { useSurface } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { Selectable } from './Selectable';

const UNSELECTED_CLASSES = {
  light: 'border border-hairline bg-background px-3.5',
  dark: 'border border-dark-track bg-dark-surface px-3.5',
};

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Set it to make the chip one option of a group; leave it out for an action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled = false, className }: ChipProps): ReactElement {
  const surface = useSurface();
  const tone = isSelected ? 'onBrand' : 'default';
  return (
    <Selectable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={getHitSlop(tokens.size.chip)}
      onPress={onPress}
      className={clsx(
        'min-h-chip flex-row items-center justify-center gap-1.5 rounded-pill py-1',
        isSelected ? 'border-2 border-brand bg-surface-selected px-[13px]' : UNSELECTED_CLASSES[surface],
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="bodySmall" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </Selectable>
  );
}

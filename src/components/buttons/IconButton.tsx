import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../foundation/Icon';
import { useButtonStyle, type ButtonVariant } from './buttonStyles';
import { getHitSlop, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: Exclude<ButtonVariant, 'ghost'> | 'plain';
  size?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = tokens.size.headerButton,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const { backgroundClass, contentTone } = useButtonStyle(variant === 'plain' ? 'ghost' : variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      className={clsx('items-center justify-center rounded-pill', backgroundClass, className)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} tone={contentTone} />
    </Touchable>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../foundation/Icon';
import type { Tone } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { getHitSlop, Touchable } from './Touchable';

const LABEL_HEIGHT = 20;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
  isDisabled = false,
  accessibilityLabel,
  className,
}: TextButtonProps): ReactElement {
  const contentTone = isDisabled ? 'muted' : tone;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={getHitSlop(LABEL_HEIGHT)}
      onPress={() => onPress()}
      className={clsx('flex-row items-center gap-1', className)}
    >
      {icon && <Icon name={icon} size="sm" tone={contentTone} />}
      <Text variant="bodySmall" weight="semibold" tone={contentTone}>
        {label}
      </Text>
    </Touchable>
  );
}

import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { useToneColor } from '../foundation/surface';
import { Text } from '../foundation/Text';
import { useButtonStyle, type ButtonVariant } from './buttonStyles';
import { getHitSlop, Touchable } from './Touchable';

const SIZES = {
  regular: { className: 'min-h-button px-5', height: tokens.size.button, textVariant: 'body', weight: 'bold' },
  compact: {
    className: 'min-h-button-compact px-4',
    height: tokens.size.buttonCompact,
    textVariant: 'bodySmall',
    weight: 'bold',
  },
  small: { className: 'min-h-chip px-3.5', height: tokens.size.chip, textVariant: 'bodySmall', weight: 'semibold' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  badgeCount?: number;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const { backgroundClass, contentTone } = useButtonStyle(variant, isDisabled && !isLoading);
  const spinnerColor = useToneColor(contentTone);
  const { className: sizeClass, height, textVariant, weight } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={getHitSlop(height)}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-pill py-1.5',
        sizeClass,
        backgroundClass,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'small' ? 'sm' : 'md'} tone={contentTone} />}
      <Text variant={textVariant} weight={weight} tone={contentTone} className="shrink text-center">
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="h-5 min-w-5 items-center justify-center rounded-pill bg-foreground px-1.5">
          <Text variant="caption" weight="bold" tone="inverse" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

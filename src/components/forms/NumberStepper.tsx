import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '@/services';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../foundation/Text';
import { useIsTextLarge } from '../foundation/useIsTextLarge';

interface NumberStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function NumberStepper({
  label,
  value,
  min,
  max,
  onChange,
  formatValue = String,
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isTextLarge = useIsTextLarge();

  function changeValue(nextValue: number): void {
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View className="min-h-touch-target flex-row flex-wrap items-center gap-2">
      <Text weight="medium" className={isTextLarge ? 'w-full' : 'flex-1'}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text weight="bold" isTabular className="min-w-10 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

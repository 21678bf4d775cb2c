import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { Text } from '../foundation/Text';
import { ChoiceCard, type ChoiceCardProps } from './ChoiceCard';
import { Radio } from './Radio';

interface OptionCardProps extends Omit<ChoiceCardProps, 'children'> {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function OptionCard({ icon, title, subtitle, className, ...props }: OptionCardProps): ReactElement {
  return (
    <ChoiceCard className={clsx('gap-1', className)} {...props}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} />
        <Text variant={subtitle ? 'body' : 'bodySmall'} weight="semibold" className="flex-1">
          {title}
        </Text>
        <Radio isSelected={props.isSelected} />
      </View>
      {Boolean(subtitle) && (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      )}
    </ChoiceCard>
  );
}

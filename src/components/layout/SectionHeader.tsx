import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../foundation/Text';

interface SectionHeaderProps {
  title: string;
  accessory?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, accessory, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3', className)}>
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { Text } from '../foundation/Text';
import { useAnnouncement } from '../foundation/useAnnouncement';

interface FieldErrorProps {
  message: string | null | undefined;
  className?: string;
}

export function FieldError({ message, className }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" className={clsx('flex-row gap-1.5 px-1', className)}>
      <View className="pt-0.5">
        <Icon name="alert-circle" size="sm" tone="error" />
      </View>
      <Text variant="bodySmall" tone="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}

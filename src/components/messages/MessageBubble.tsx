import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../foundation/Text';

interface MessageBubbleProps {
  text: string;
  /** The time or the sending state, below the bubble. */
  caption: string;
  isOwn: boolean;
  className?: string;
}

export function MessageBubble({ text, caption, isOwn, className }: MessageBubbleProps): ReactElement {
  return (
    <View accessible className={clsx('gap-1', isOwn ? 'items-end' : 'items-start', className)}>
      <View
        className={clsx(
          'max-w-[80%] rounded-bubble px-4 py-2.5',
          isOwn ? 'rounded-br-plate bg-brand' : 'rounded-bl-plate bg-surface-muted',
        )}
      >
        <Text selectable>{text}</Text>
      </View>
      <Text variant="caption" tone="muted" className="px-1">
        {caption}
      </Text>
    </View>
  );
}

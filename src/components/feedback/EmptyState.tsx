import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StateArtwork, type StateArtworkName } from '../artwork/StateArtwork';
import { Button, type ButtonProps } from '../buttons/Button';
import { Text } from '../foundation/Text';

/** Keeps the action of a full-screen state visible on a short phone. */
const ARTWORK_WIDTH_PER_WINDOW_HEIGHT = 0.285;

interface EmptyStateProps {
  artwork: StateArtworkName;
  title: string;
  message: string;
  action?: ButtonProps;
  artworkWidth?: number;
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  artwork,
  title,
  message,
  action,
  artworkWidth,
  children,
  className,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const defaultWidth = Math.min(tokens.artwork.state.width, height * ARTWORK_WIDTH_PER_WINDOW_HEIGHT);
  return (
    <View className={clsx('grow items-center justify-center gap-2 py-4', className)}>
      <StateArtwork name={artwork} width={artworkWidth ?? defaultWidth} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="secondary" className="max-w-[330px] text-center">
        {message}
      </Text>
      {children}
      {action && <Button className="mt-4 self-stretch" {...action} />}
    </View>
  );
}

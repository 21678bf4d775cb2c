import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: 'brand' | 'soft';
}

/** The first letters of the last two words: `Tan Mei Ling` gives `ML`, and `陳美玲` gives `陳`. */
function getInitials(name: string): string {
  const words = name.split(/\s+/).filter(Boolean).slice(-2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, size = 48, tone = 'soft' }: AvatarProps): ReactElement {
  const initials = getInitials(name);
  const contentTone = tone === 'brand' ? 'onBrand' : 'accent';
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-pill', tone === 'brand' ? 'bg-brand' : 'bg-banner')}
      style={{ width: size, height: size }}
    >
      {initials ? (
        <Text
          weight="bold"
          tone={contentTone}
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2.4} tone={contentTone} />
      )}
    </View>
  );
}

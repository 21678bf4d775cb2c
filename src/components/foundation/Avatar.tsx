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

/** The first letters of the first and last words: `Mei Ling Tan` gives `MT`, and `陳美玲` gives `陳`. */
function getInitials(name: string): string {
  const [firstWord = '', ...laterWords] = name.trim().split(/\s+/);
  return [firstWord, ...laterWords.slice(-1)].map((word) => [...word][0]?.toUpperCase()).join('');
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

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../foundation/Text';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  headerRight?: ReactNode;
}

export function Header({ title, subtitle, onBack, headerRight }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-header flex-row items-center gap-2 px-gutter">
      <View className="min-w-header-button flex-1 items-start">
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <View className="max-w-[68%] items-center">
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-header-button flex-1 items-end">{headerRight}</View>
    </View>
  );
}

import Hero from '@oriole/client/assets/artwork/sign-in-hero.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LogoMark, Text } from '@/components';
import { LanguageButton } from './LanguageButton';

const HERO_ASPECT_RATIO = 390 / 280;
const SHORT_WINDOW_HEIGHT = 700;

/** Fills the height that the form leaves. On a short phone the skyline is cropped, and the vehicles stay. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShortWindow = height < SHORT_WINDOW_HEIGHT;

  return (
    <View className="-mb-7 grow overflow-hidden bg-brand">
      <View className="absolute bottom-0">
        <Hero aria-hidden width={width} height={width / HERO_ASPECT_RATIO} />
      </View>
      <View
        className={isShortWindow ? 'gap-2 px-gutter pb-[188px]' : 'gap-4 px-gutter pb-[240px]'}
        style={{ paddingTop: insets.top + 10 }}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <LogoMark size={isShortWindow ? 32 : 40} />
          <Text variant="title" weight="heavy" tone="onBrand" className="grow">
            {t('auth.brand')}
          </Text>
          <LanguageButton />
        </View>
        <Text variant={isShortWindow ? 'title' : 'display'} weight="heavy" tone="onBrand" maxFontSizeMultiplier={1.1}>
          {t('auth.tagline')}
        </Text>
      </View>
    </View>
  );
}

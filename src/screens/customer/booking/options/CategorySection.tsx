import { useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { GOODS_CATEGORIES } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard, Icon, SectionHeader, Text, useIsTextLarge } from '@/components';
import { CATEGORY_ICONS } from '../icons';

export function CategorySection({ plan: { draft, market } }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { setOptions } = useDraftActions(market.id);
  return (
    <View className="gap-3">
      <SectionHeader title={t('booking.options.category')} />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {GOODS_CATEGORIES.map((category) => (
          <ChoiceCard
            key={category}
            isSelected={category === draft.category}
            onPress={() => setOptions({ category })}
            className={clsx('grow items-center gap-1', isTextLarge ? 'basis-[45%]' : 'basis-[30%]')}
          >
            <Icon name={CATEGORY_ICONS[category]} size={22} />
            {/* The negative margin lends the card's padding to the longest label. */}
            <View className="-mx-2.5 self-stretch">
              <Text
                variant="bodySmall"
                weight="semibold"
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-center"
              >
                {t(`catalog.categories.${category}`)}
              </Text>
            </View>
            {category === draft.category && (
              <View className="absolute right-1 top-1">
                <Icon name="checkmark-circle" />
              </View>
            )}
          </ChoiceCard>
        ))}
      </View>
    </View>
  );
}

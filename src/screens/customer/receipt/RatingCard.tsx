import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '@oriole/client/design';
import { STAR_COUNTS, useRatingForm } from '@oriole/client/orders';
import { TEXT_LIMITS, type Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, Text, TextField, Touchable, useAnnouncement, useDiscardGuard } from '@/components';
import { useServices } from '@/services';

const STAR_SIZE = 32;

function Star({ isFilled }: { isFilled: boolean }): ReactElement {
  return (
    <View>
      <Ionicons name="star" size={STAR_SIZE} color={isFilled ? colors.brand : colors.light.background} />
      <View className="absolute">
        <Ionicons
          name="star-outline"
          size={STAR_SIZE}
          color={isFilled ? colors.light.starOutline : colors.light.controlBorder}
        />
      </View>
    </View>
  );
}

export function RatingCard({ order, driverName }: { order: Order; driverName: string }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const form = useRatingForm(order, driverName);
  const { title, stars, isRated } = form;
  const discardDialog = useDiscardGuard(form.isDirty);
  useAnnouncement(form.isSubmitted ? title : null);

  function selectStars(count: number): void {
    haptics.play('selection');
    form.selectStars(count);
  }

  return (
    <View className="rounded-card border border-banner bg-surface-selected px-4 pb-2 pt-3">
      <Text weight="semibold" className="text-center">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="flex-row justify-center">
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            accessibilityLabel={t('orders.rating.stars', { count })}
            aria-checked={count === stars}
            disabled={isRated || form.isSubmitting}
            onPress={() => selectStars(count)}
            className="h-touch-target w-touch-target items-center justify-center"
          >
            <Star isFilled={count <= stars} />
          </Touchable>
        ))}
      </View>
      {!isRated && stars > 0 && (
        <View className="gap-3 pb-2">
          <TextField
            label={t('orders.rating.comment')}
            value={form.comment}
            onChangeText={form.setComment}
            maxLength={TEXT_LIMITS.note}
            isOptional
          />
          <FieldError message={form.error} />
          <Button
            variant="inverse"
            size="compact"
            label={t('orders.rating.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </View>
      )}
      {discardDialog}
    </View>
  );
}

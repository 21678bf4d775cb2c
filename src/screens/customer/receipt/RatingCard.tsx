import Ionicons from '@expo/vector-icons/Ionicons';
import { useCallableMutation } from '@oriole/client/core';
import { colors } from '@oriole/client/design';
import { useErrorMessage } from '@oriole/client/formatting';
import { TEXT_LIMITS, type Order } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, Text, TextField, Touchable, useAnnouncement } from '@/components';
import { useServices } from '@/services';

const STAR_COUNTS = [1, 2, 3, 4, 5];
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

/** A rating is final, so a tap on a star only selects it. */
export function RatingCard({ order, driverName }: { order: Order; driverName: string }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const rateOrder = useCallableMutation('rateOrder');
  const [selectedStars, setSelectedStars] = useState(0);
  const [comment, setComment] = useState('');
  const isRated = order.ratingStars !== null;
  const stars = order.ratingStars ?? selectedStars;
  useAnnouncement(rateOrder.isSuccess ? t('orders.rating.thanks', { name: driverName }) : null);

  function selectStars(count: number): void {
    haptics.play('selection');
    setSelectedStars(count);
  }

  return (
    <View className="rounded-card border border-banner bg-surface-selected px-4 pb-2 pt-3">
      <Text weight="semibold" className="text-center">
        {t(isRated ? 'orders.rating.thanks' : 'orders.rating.question', { name: driverName })}
      </Text>
      <View role="radiogroup" className="flex-row justify-center">
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            accessibilityLabel={t('orders.rating.stars', { count })}
            aria-checked={count === stars}
            disabled={isRated}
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
            value={comment}
            onChangeText={setComment}
            maxLength={TEXT_LIMITS.note}
            isOptional
          />
          {rateOrder.error && <FieldError message={getErrorMessage(rateOrder.error)} />}
          <Button
            variant="inverse"
            size="compact"
            label={t('orders.rating.submit')}
            isLoading={rateOrder.isPending}
            onPress={() => rateOrder.mutate({ orderId: order.id, stars, comment })}
          />
        </View>
      )}
    </View>
  );
}

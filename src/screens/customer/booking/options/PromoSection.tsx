import { usePromoForm, type BookingPlan } from '@oriole/client/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, Icon, SectionHeader, Text, TextField, useAnnouncement } from '@/components';

export function PromoSection({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { text, setText, apply, remove, isApplied, isPending, error, summary } = usePromoForm(plan);
  useAnnouncement(summary);

  return (
    <View className="gap-2">
      <SectionHeader title={t('booking.promo.title')} className="mb-1" />
      <View className="flex-row items-center gap-2">
        <TextField
          label={t('booking.promo.title')}
          isLabelHidden
          placeholder={t('booking.promo.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={apply}
          readOnly={isApplied}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          leading={<Icon name="pricetag-outline" />}
          trailing={summary !== null && <Icon name="checkmark-circle" tone="success" />}
          className="flex-1"
        />
        <Button
          label={t(isApplied ? 'common.remove' : 'booking.promo.apply')}
          variant="secondary"
          isLoading={isPending}
          onPress={isApplied ? remove : apply}
        />
      </View>
      <FieldError message={error} />
      {summary !== null && (
        <Text variant="bodySmall" weight="medium" tone="success" className="px-1">
          {summary}
        </Text>
      )}
    </View>
  );
}

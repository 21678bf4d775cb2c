import { findIssue, useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeSheet, FieldError, OptionCard, SectionHeader } from '@/components';
import { DeliveryTimes } from './DeliveryTimes';
import { useColumnClass } from '../../useColumnClass';

export function ScheduleSection({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const columnClass = useColumnClass();
  const { market, pickupTimeRange, issues } = plan;
  const { scheduledAt } = plan.draft;
  const { formatDayAndTime, localize } = useFormatters(market);
  const { setOptions } = useDraftActions(market.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <View className="gap-2">
      <SectionHeader title={t('booking.options.when')} className="mb-1" />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        <OptionCard
          icon="flash"
          title={t('booking.options.now')}
          subtitle={t('booking.options.nowHint')}
          isSelected={scheduledAt === null}
          onPress={() => setOptions({ scheduledAt: null })}
          className={columnClass}
        />
        <OptionCard
          icon="calendar-outline"
          title={t('booking.options.schedule')}
          subtitle={scheduledAt === null ? t('booking.options.scheduleHint') : formatDayAndTime(scheduledAt)}
          isSelected={scheduledAt !== null}
          onPress={() => setIsPickerVisible(true)}
          className={columnClass}
        />
      </View>
      <FieldError message={findIssue(issues, 'scheduledAt')} />
      <DeliveryTimes plan={plan} />
      <DateTimeSheet
        isVisible={isPickerVisible}
        title={t('booking.options.pickupTime')}
        hint={t('booking.options.marketTime', { city: localize(market.name) })}
        value={scheduledAt ?? pickupTimeRange.suggestedAt}
        minimumAt={pickupTimeRange.minimumAt}
        maximumAt={pickupTimeRange.maximumAt}
        timeZone={market.timeZone}
        onConfirm={(pickedAt) => {
          setOptions({ scheduledAt: pickedAt });
          setIsPickerVisible(false);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

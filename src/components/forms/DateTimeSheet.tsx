import { MINUTE_MS, type EpochMs } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/services';
import { Button } from '../buttons/Button';
import { Text } from '../foundation/Text';
import { ModalSheet } from '../overlays/ModalSheet';

interface DateTimeFormProps {
  /** Null starts at `minimumAt`. */
  value: EpochMs | null;
  minimumAt: EpochMs;
  maximumAt: EpochMs;
  timeZone: string;
  hint?: string;
  onConfirm: (at: EpochMs) => void;
  onClear?: () => void;
  clearLabel?: string;
}

interface DateTimeSheetProps extends DateTimeFormProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

function DateTimeForm({
  value,
  minimumAt,
  maximumAt,
  timeZone,
  hint,
  onConfirm,
  onClear,
  clearLabel,
}: DateTimeFormProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [pickedAt, setPickedAt] = useState(value ?? minimumAt);
  // Android's time dialog has no limits, so the range is enforced here, in whole minutes.
  const earliestAt = Math.ceil(minimumAt / MINUTE_MS) * MINUTE_MS;
  const latestAt = Math.floor(maximumAt / MINUTE_MS) * MINUTE_MS;
  const selectedAt = Math.min(Math.max(pickedAt, earliestAt), latestAt);

  return (
    <View className="gap-3">
      {Boolean(hint) && <Text tone="secondary">{hint}</Text>}
      <DateTimePicker
        value={selectedAt}
        minimumAt={earliestAt}
        maximumAt={latestAt}
        timeZone={timeZone}
        onChange={setPickedAt}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedAt)} className="mt-2" />
      {onClear && <Button label={clearLabel ?? t('common.clear')} variant="secondary" onPress={onClear} />}
    </View>
  );
}

export function DateTimeSheet({ isVisible, title, onClose, ...formProps }: DateTimeSheetProps): ReactElement {
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <DateTimeForm {...formProps} />
    </ModalSheet>
  );
}

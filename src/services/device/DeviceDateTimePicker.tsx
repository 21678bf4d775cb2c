import { colors } from '@oriole/client/design';
import { useFormatters, useLanguage } from '@oriole/client/formatting';
import DateTimePicker, { DateTimePickerAndroid, type BaseProps } from '@react-native-community/datetimepicker';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListGroup, ListRow } from '@/components';
import type { DateTimePickerProps } from '../types';

function toPickerProps({ value, minimumAt, maximumAt, timeZone, onChange }: DateTimePickerProps): BaseProps {
  return {
    value: new Date(value),
    minimumDate: new Date(minimumAt),
    maximumDate: new Date(maximumAt),
    timeZoneName: timeZone,
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const language = useLanguage();
  return (
    <DateTimePicker
      {...toPickerProps(props)}
      mode="datetime"
      display="spinner"
      locale={language}
      themeVariant="light"
      textColor={colors.light.text}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Android has no combined picker, so each row opens the system's dialog for its part. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { value, timeZone } = props;
  const { formatDay, formatTime } = useFormatters(
    useMemo(() => ({ timeZone, currencySymbol: '', roundingUnit: 1 }), [timeZone]),
  );
  const openDialog = (mode: 'date' | 'time'): void => DateTimePickerAndroid.open({ ...toPickerProps(props), mode });

  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={t('common.date')}
        value={formatDay(value)}
        onPress={() => openDialog('date')}
      />
      <ListRow
        icon="time-outline"
        title={t('common.time')}
        value={formatTime(value)}
        onPress={() => openDialog('time')}
      />
    </ListGroup>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

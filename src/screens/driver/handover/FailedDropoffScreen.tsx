import {
  STOP_FAILURE_REASONS,
  TEXT_LIMITS,
  type ImageUpload,
  type JobAction,
  type StopFailureReason,
} from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, FormTextField, Notice, RadioRow, Text } from '@/components';
import { useActiveJob } from '../DriverContext';
import { HandoverForm } from './HandoverForm';
import { PhotoField } from './PhotoField';

interface FailureForm {
  reason: StopFailureReason | null;
  photo: ImageUpload | null;
  note: string;
}

export function FailedDropoffScreen(): ReactElement {
  const { t } = useTranslation();
  const { stop } = useActiveJob().step;
  const form = useForm<FailureForm>({
    defaultValues: { reason: null, photo: null, note: '' },
  });
  const { control } = form;
  const reasons = STOP_FAILURE_REASONS.filter((reason) => reason !== 'cash_unpaid' || stop.codAmount !== null);

  function createAction({ reason, photo, note }: FailureForm): JobAction {
    if (!reason || !photo) {
      throw new Error('fail_stop requires a reason and a photo');
    }
    return { type: 'fail_stop', stopSeq: stop.seq, reason, photo, note };
  }

  return (
    <HandoverForm
      title={t('jobs.failure.title')}
      submitLabel={t('jobs.failure.submit')}
      form={form}
      createAction={createAction}
    >
      <PhotoField
        control={control}
        name="photo"
        label={t('jobs.failure.photo')}
        requiredMessage={t('jobs.failure.photoRequired')}
      />
      <Controller
        control={control}
        name="reason"
        rules={{ required: t('jobs.failure.reasonRequired') }}
        render={({ field, fieldState }) => (
          <View role="radiogroup" aria-label={t('jobs.failure.reason')}>
            <Text role="heading" variant="heading">
              {t('jobs.failure.reason')}
            </Text>
            {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
            {reasons.map((reason) => (
              <RadioRow
                key={reason}
                label={t(`catalog.failureReasons.${reason}`)}
                isSelected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </View>
        )}
      />
      <Notice tone="neutral" icon="return-down-back" message={t('jobs.failure.returnNotice')} />
      <FormTextField
        control={control}
        name="note"
        label={t('jobs.failure.note')}
        isOptional
        multiline
        maxLength={TEXT_LIMITS.note}
      />
    </HandoverForm>
  );
}

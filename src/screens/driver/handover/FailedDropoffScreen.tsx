import { STOP_FAILURE_REASONS, TEXT_LIMITS, type ImageUpload, type StopFailureReason } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, FormTextField, Notice, RadioRow, Screen, Text, useDiscardGuard } from '@/components';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useActiveJob } from '../DriverContext';
import { useActionSubmission } from '../shared/useActionSubmission';
import { PhotoField } from './PhotoField';
import { StopHeading } from './StopHeading';

interface FailureForm {
  reason: StopFailureReason | null;
  photo: ImageUpload | null;
  note: string;
}

export function FailedDropoffScreen({ navigation }: DriverScreenProps<'FailedDropoff'>): ReactElement {
  const { t } = useTranslation();
  const { stop } = useActiveJob().step;
  const { submitAction, isSaving } = useActionSubmission();
  const { control, handleSubmit, formState } = useForm<FailureForm>({
    defaultValues: { reason: null, photo: null, note: '' },
  });
  const discardDialog = useDiscardGuard(formState.isDirty);
  const reasons = STOP_FAILURE_REASONS.filter((reason) => reason !== 'cash_unpaid' || stop.codAmount !== null);

  const reportFailure = handleSubmit(({ reason, photo, note }) => {
    if (reason && photo) {
      submitAction({ type: 'fail_stop', stopSeq: stop.seq, reason, photo, note });
    }
  });

  return (
    <Screen
      title={t('jobs.failure.title')}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      contentClassName="gap-4"
      footer={
        <Button
          variant="inverse"
          label={t('jobs.failure.submit')}
          isLoading={isSaving}
          onPress={() => void reportFailure()}
        />
      }
    >
      <StopHeading />
      <Controller
        control={control}
        name="photo"
        rules={{ required: t('jobs.failure.photoRequired') }}
        render={({ field, fieldState }) => (
          <PhotoField
            label={t('jobs.failure.photo')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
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
      {discardDialog}
    </Screen>
  );
}

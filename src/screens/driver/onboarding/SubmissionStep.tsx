import { useCallableMutation } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, SuccessTick, Text } from '@/components';
import { useDriverContext } from '../DriverContext';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationStepCard, type ApplicationStepProps } from './ApplicationStepCard';
import { VehicleSummary } from './VehicleSummary';

export function SubmissionStep({ draft, updateDraft }: ApplicationStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { training } = useDriverContext().driver;
  const submission = useCallableMutation('submitDriverApplication');
  const { marketId, vehicleTypeId, plate } = draft;

  return (
    <ApplicationScreen
      onBack={() => updateDraft({ step: 'documents' })}
      footer={
        <>
          {submission.error && <Notice tone="error" message={getErrorMessage(submission.error)} />}
          <Button
            label={t('onboarding.training.submit')}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={() =>
              vehicleTypeId ? submission.mutate({ marketId, vehicleTypeId, plate }) : updateDraft({ step: 'vehicle' })
            }
          />
        </>
      }
    >
      <ApplicationStepCard step="training" />
      <View className="grow items-center justify-center gap-2">
        <SuccessTick size={132} />
        <Text role="heading" variant="title">
          {t('onboarding.training.passedTitle')}
        </Text>
        <Text tone="secondary" className="text-center">
          {t('onboarding.training.passedMessage', {
            correctCount: training?.correctCount,
            total: training?.questionCount,
          })}
        </Text>
      </View>
      <VehicleSummary draft={draft} updateDraft={updateDraft} />
    </ApplicationScreen>
  );
}

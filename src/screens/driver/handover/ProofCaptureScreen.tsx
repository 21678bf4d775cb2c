import { useClient } from '@oriole/client/core';
import {
  getCashDue,
  isSignatureRequired,
  STALE_POSITION_MS,
  TEXT_LIMITS,
  type Coordinate,
  type ImageUpload,
} from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen, TextField, useDiscardGuard } from '@/components';
import { hasSignatureStroke } from '@/features/signature/signature';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useServices } from '@/services';
import type { SignatureDrawing } from '@/services/driver';
import { useActiveJob } from '../DriverContext';
import { useActionSubmission } from '../shared/useActionSubmission';
import { CashCard } from './CashCard';
import { PhotoField } from './PhotoField';
import { SignatureField } from './SignatureField';
import { StopHeading } from './StopHeading';

interface ProofForm {
  drawing: SignatureDrawing | null;
  signerName: string;
  photo: ImageUpload | null;
  isCashCollected: boolean;
}

export function ProofCaptureScreen({ navigation }: DriverScreenProps<'ProofCapture'>): ReactElement {
  const { t } = useTranslation();
  const { connection } = useClient();
  const { positionTracker } = useServices().driver;
  const { order, step } = useActiveJob();
  const { submitAction, isSaving } = useActionSubmission();
  const [isDrawing, setIsDrawing] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm<ProofForm>({
    defaultValues: { drawing: null, signerName: step.stop.contactName, photo: null, isCashCollected: false },
  });
  const isCashCollected = useWatch({ control, name: 'isCashCollected' });
  const discardDialog = useDiscardGuard(formState.isDirty);
  const needsSignature = isSignatureRequired(order, step.stop);
  const cashDue = getCashDue(order, step.stop);

  function validateDrawing(drawing: SignatureDrawing | null): string | true {
    if (!drawing) {
      return t('errors.signature_required');
    }
    return hasSignatureStroke(drawing.strokes) || t('errors.signature_blank');
  }

  function getRecentPosition(): Coordinate | null {
    const { position } = positionTracker.getState();
    const isRecent = position && connection.getServerTime() - position.capturedAt <= STALE_POSITION_MS;
    return isRecent ? { lat: position.lat, lng: position.lng } : null;
  }

  const completeStop = handleSubmit(({ drawing, ...values }) =>
    submitAction({
      type: 'complete_stop',
      stopSeq: step.stop.seq,
      signature: drawing?.image ?? null,
      position: getRecentPosition(),
      ...values,
    }),
  );

  return (
    <Screen
      title={t('jobs.proof.title')}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      isScrollLocked={isDrawing}
      contentClassName="gap-3.5"
      footer={
        <Button
          variant="inverse"
          label={t('jobs.steps.completeStop')}
          isDisabled={cashDue > 0 && !isCashCollected}
          isLoading={isSaving}
          onPress={() => void completeStop()}
        />
      }
    >
      <StopHeading />
      {/* The cash comes first: it gates the button, so it must be in view on a short screen. */}
      {cashDue > 0 && (
        <CashCard
          label={t('jobs.cash.toCollect')}
          amount={cashDue}
          isCollected={isCashCollected}
          onChange={(value) => setValue('isCashCollected', value)}
        />
      )}
      {needsSignature && (
        <Controller
          control={control}
          name="drawing"
          rules={{ validate: validateDrawing }}
          render={({ field, fieldState }) => (
            <SignatureField
              label={t(step.stop.kind === 'return' ? 'jobs.proof.senderSignature' : 'jobs.proof.recipientSignature')}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onDrawingChange={setIsDrawing}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="signerName"
        rules={{ validate: (name) => !needsSignature || name.trim() !== '' || t('jobs.proof.nameRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(needsSignature ? 'jobs.proof.signedBy' : 'jobs.proof.receivedBy')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            maxLength={TEXT_LIMITS.name}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <PhotoField isOptional label={t('jobs.proof.addPhoto')} value={field.value} onChange={field.onChange} />
        )}
      />
      {discardDialog}
    </Screen>
  );
}

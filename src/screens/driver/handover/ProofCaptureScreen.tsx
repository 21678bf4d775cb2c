import { useClient } from '@oriole/client/core';
import {
  getCashDue,
  isSignatureRequired,
  STALE_POSITION_MS,
  TEXT_LIMITS,
  type Coordinate,
  type ImageUpload,
  type JobAction,
} from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import { hasSignatureStroke } from '@/features/signature/signature';
import { useServices } from '@/services';
import type { SignatureDrawing } from '@/services/driver';
import { useActiveJob } from '../DriverContext';
import { CashCard } from './CashCard';
import { HandoverForm } from './HandoverForm';
import { PhotoField } from './PhotoField';
import { SignatureField } from './SignatureField';

interface ProofForm {
  drawing: SignatureDrawing | null;
  signerName: string;
  photo: ImageUpload | null;
  isCashCollected: boolean;
}

export function ProofCaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useClient();
  const { positionTracker } = useServices().driver;
  const { order, step } = useActiveJob();
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useForm<ProofForm>({
    defaultValues: { drawing: null, signerName: step.stop.contactName, photo: null, isCashCollected: false },
  });
  const { control, setValue } = form;
  const isCashCollected = useWatch({ control, name: 'isCashCollected' });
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

  function createAction({ drawing, ...values }: ProofForm): JobAction {
    return {
      type: 'complete_stop',
      stopSeq: step.stop.seq,
      signature: drawing?.image ?? null,
      position: getRecentPosition(),
      ...values,
    };
  }

  return (
    <HandoverForm
      title={t('jobs.proof.title')}
      submitLabel={t('jobs.steps.completeStop')}
      form={form}
      createAction={createAction}
      isSubmitDisabled={cashDue > 0 && !isCashCollected}
      isScrollLocked={isDrawing}
    >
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
      <PhotoField control={control} name="photo" label={t('jobs.proof.addPhoto')} />
    </HandoverForm>
  );
}

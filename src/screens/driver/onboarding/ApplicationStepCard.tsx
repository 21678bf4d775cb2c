import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepCard } from '@/components';
import {
  APPLICATION_STEPS,
  type ApplicationDraft,
  type DraftUpdater,
} from '@/features/driver-application/applicationDraft';

export interface ApplicationStepProps {
  draft: ApplicationDraft;
  updateDraft: DraftUpdater;
}

export function ApplicationStepCard({ step }: Pick<ApplicationDraft, 'step'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StepCard
      step={APPLICATION_STEPS.indexOf(step) + 1}
      stepCount={APPLICATION_STEPS.length}
      title={t(`onboarding.${step}.title`)}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import {
  useApplicationDraft,
  useStoredDraft,
  type ApplicationDraft,
} from '@/features/driver-application/applicationDraft';
import { useDriverContext } from '../DriverContext';
import { LoadingScreen } from '../shared/LoadingScreen';
import { ReviewReasonCard } from '../shared/ReviewReasonCard';
import { ApplicationScreen } from './ApplicationScreen';
import { DocumentsStep } from './DocumentsStep';
import { SubmissionStep } from './SubmissionStep';
import { TrainingStep } from './TrainingStep';
import { VehicleStep } from './VehicleStep';

function ApplicationSteps({ initialDraft }: { initialDraft: ApplicationDraft }): ReactElement {
  const { t } = useTranslation();
  const { driver } = useDriverContext();
  const [draft, updateDraft] = useApplicationDraft(driver.userId, initialDraft);
  const [isReturnUnread, setIsReturnUnread] = useState(driver.applicationState === 'returned');

  function startCorrection(): void {
    updateDraft({ step: 'documents' });
    setIsReturnUnread(false);
  }

  if (isReturnUnread) {
    return (
      <ApplicationScreen footer={<Button label={t('onboarding.returned.action')} onPress={startCorrection} />}>
        <EmptyState
          artwork="reviewPending"
          title={t('onboarding.returned.title')}
          message={t('onboarding.returned.message')}
        >
          <ReviewReasonCard reason={driver.reviewReason} />
        </EmptyState>
      </ApplicationScreen>
    );
  }

  const stepProps = { draft, updateDraft };
  switch (draft.step) {
    case 'vehicle':
      return <VehicleStep {...stepProps} />;
    case 'documents':
      return <DocumentsStep {...stepProps} />;
    case 'training':
      return driver.training?.hasPassed ? <SubmissionStep {...stepProps} /> : <TrainingStep {...stepProps} />;
  }
}

export function OnboardingScreen(): ReactElement {
  const draftQuery = useStoredDraft(useDriverContext().driver);
  return draftQuery.data ? (
    <ApplicationSteps initialDraft={draftQuery.data} />
  ) : (
    <LoadingScreen surface="dark" query={draftQuery} />
  );
}

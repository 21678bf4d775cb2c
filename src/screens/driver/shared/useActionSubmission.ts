import { useErrorMessage } from '@oriole/client/formatting';
import { DomainError, getErrorCode, type JobAction } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { useServices } from '@/services';
import { useDriverContext } from '../DriverContext';

interface ActionSubmission {
  submitAction: (action: JobAction) => void;
  /** True while the action is written to the phone's storage. Sending happens later. */
  isSaving: boolean;
}

export function useActionSubmission(): ActionSubmission {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { market, session } = useDriverContext();
  const getErrorMessage = useErrorMessage(market);

  const { mutate, isPending } = useMutation({
    mutationFn: session.submitAction,
    onSuccess: () => haptics.play('success'),
    onError: (error) => {
      // A second tap on the same step is out of sequence, and needs no message.
      if (getErrorCode(error) !== 'action_out_of_sequence') {
        const message = error instanceof DomainError ? getErrorMessage(error) : t('jobs.steps.saveFailed');
        showToast({ tone: 'error', message });
      }
    },
  });

  return { submitAction: mutate, isSaving: isPending };
}

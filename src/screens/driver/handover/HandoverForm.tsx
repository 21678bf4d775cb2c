import type { JobAction } from '@oriole/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, Screen, useDiscardGuard } from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import { useServices } from '@/services';
import { useActionSubmission } from '../shared/useActionSubmission';
import { StopHeading } from './StopHeading';

interface HandoverFormProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Receives values that have passed the fields' rules. */
  createAction: (values: Values) => JobAction;
  isSubmitDisabled?: boolean;
  isScrollLocked?: boolean;
  children: ReactNode;
}

/** The screen of a step that needs input. The navigator closes it once its action is queued. */
export function HandoverForm<Values extends FieldValues>({
  title,
  submitLabel,
  form,
  createAction,
  isSubmitDisabled,
  isScrollLocked,
  children,
}: HandoverFormProps<Values>): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { submitAction, isSaving } = useActionSubmission();
  const discardDialog = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const submitForm = form.handleSubmit(
    (values) => submitAction(createAction(values)),
    () => haptics.play('error'),
  );

  // JobEndedScreen replaces this screen, and says the same.
  useMutedNotifications(({ type }) => type === 'job_removed');

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      isScrollLocked={isScrollLocked}
      contentClassName="gap-3.5"
      footer={
        <Button
          variant="inverse"
          label={submitLabel}
          isDisabled={isSubmitDisabled}
          isLoading={isSaving}
          onPress={() => void submitForm()}
        />
      }
    >
      <StopHeading />
      {children}
      {discardDialog}
    </Screen>
  );
}

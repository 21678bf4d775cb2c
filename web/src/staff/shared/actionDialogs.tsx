import type { ComponentProps, ReactElement } from 'react';
import { ConfirmDialog, useDiscardGuard } from '../../components';
import { useStaffAction, type StaffAction, type StaffActionInput, type StaffActionName } from './useStaffAction';

type DialogProps = Omit<ComponentProps<typeof ConfirmDialog>, 'isLoading' | 'error'>;

interface ActionDialogProps<Name extends StaffActionName> extends Omit<DialogProps, 'onConfirm'> {
  name: Name;
  input: StaffActionInput<Name>;
  successMessage: string;
}

/** Asks for confirmation, then calls the staff callable `name`. */
export function ActionDialog<Name extends StaffActionName>({
  name,
  input,
  successMessage,
  ...dialogProps
}: ActionDialogProps<Name>): ReactElement {
  const { run, isLoading, error } = useStaffAction(name, successMessage, dialogProps.onClose);
  return <ConfirmDialog {...dialogProps} isLoading={isLoading} error={error} onConfirm={() => run(input)} />;
}

interface FormDialogProps extends DialogProps {
  action: Pick<StaffAction<StaffActionName>, 'isLoading' | 'error'>;
  isDirty: boolean;
}

/** A dialog around the fields of an action. It asks before it discards typed text. */
export function FormDialog({ action, isDirty, onClose, children, ...dialogProps }: FormDialogProps): ReactElement {
  const { requestClose, discardDialog } = useDiscardGuard(isDirty, onClose);
  return (
    <ConfirmDialog {...dialogProps} isLoading={action.isLoading} error={action.error} onClose={requestClose}>
      {children}
      {discardDialog}
    </ConfirmDialog>
  );
}

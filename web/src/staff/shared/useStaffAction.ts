import { useClient, useRequestId } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import type { CallableInput, CallableName } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import { useScopedMarket } from './MarketScope';

export type StaffActionName = {
  [Name in CallableName]: CallableInput<Name> extends { actionId: string } ? Name : never;
}[Exclude<CallableName, 'submitJobAction' | 'releaseJob'>];

export type StaffActionInput<Name extends StaffActionName> = Omit<CallableInput<Name>, 'actionId'>;

export interface StaffAction<Name extends StaffActionName> {
  run: (input: StaffActionInput<Name>) => void;
  isLoading: boolean;
  /** Why the last attempt failed, translated. */
  error: string | null;
}

/** Calls a staff callable. A retry with the same input keeps its `actionId`, so the server applies it once. */
export function useStaffAction<Name extends StaffActionName>(
  name: Name,
  successMessage: string,
  onSuccess?: () => void,
): StaffAction<Name> {
  const { callFunction } = useClient();
  const { getRequestId, resetRequestId } = useRequestId();
  const getErrorMessage = useErrorMessage(useScopedMarket().market);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: StaffActionInput<Name>) =>
      callFunction(name, { ...input, actionId: getRequestId(input) } as CallableInput<Name>),
    onSuccess: () => {
      resetRequestId();
      toast.success(successMessage);
      onSuccess?.();
    },
  });

  return { run: mutate, isLoading: isPending, error: error && getErrorMessage(error) };
}

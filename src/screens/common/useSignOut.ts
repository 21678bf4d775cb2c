import { signOutAndClearDevice } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { showToast } from '@/components';
import { useServices } from '@/services';

export function useSignOut(): () => void {
  const { client, pushGateway } = useServices();
  const getErrorMessage = useErrorMessage();
  return () => {
    Promise.all([signOutAndClearDevice(client), pushGateway.dismissAll()]).catch((error: unknown) =>
      showToast({ tone: 'error', message: getErrorMessage(error) }),
    );
  };
}

import { useCallableMutation } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { showToast } from '@/components';
import { useServices } from '@/services';

interface OnlineSwitch {
  isPending: boolean;
  /** Resolves to false after showing the error. */
  setOnline: (online: boolean) => Promise<boolean>;
}

export function useOnlineSwitch(): OnlineSwitch {
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, isPending } = useCallableMutation('setDriverOnline');

  async function setOnline(online: boolean): Promise<boolean> {
    try {
      await mutateAsync({ online });
      haptics.play('impact');
      return true;
    } catch (error) {
      showToast({ tone: 'error', message: getErrorMessage(error) });
      return false;
    }
  }

  return { isPending, setOnline };
}

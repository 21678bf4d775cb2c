import { useUpdateProfile, type ProfileChanges } from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import { showToast } from '@/components';

/** Saves a preference in the background, and shows a toast when that fails. */
export function useSaveProfile(): (changes: ProfileChanges) => void {
  const getErrorMessage = useErrorMessage();
  const { mutate } = useUpdateProfile();
  return (changes) =>
    mutate(changes, { onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }) });
}

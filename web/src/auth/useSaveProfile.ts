import { useUpdateProfile, type ProfileChanges } from '@oriole/client/account';
import { useErrorMessage } from '@oriole/client/formatting';
import { toast } from 'sonner';

/** Saves a choice made in a menu. The menu has closed by then, so a failure is shown as a toast. */
export function useSaveProfile(): (changes: ProfileChanges) => void {
  const getErrorMessage = useErrorMessage();
  const { mutate } = useUpdateProfile();
  return (changes) => mutate(changes, { onError: (error) => toast.error(getErrorMessage(error)) });
}

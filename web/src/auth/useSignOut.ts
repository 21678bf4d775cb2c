import { signOutAndClearDevice, useClient } from '@oriole/client/core';
import { useNavigate } from 'react-router';

/** Also leaves the current address, which belongs to the user who signs out. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  const navigate = useNavigate();
  return async () => {
    await signOutAndClearDevice(client);
    await navigate('/');
  };
}

import { collectionPaths, type User } from '@oriole/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signOut } from 'firebase/auth';
import { useDispatch, useSelector } from 'react-redux';
import type { AppStore, RootState } from '../provider/store';
import type { Client } from './client';
import { useLiveDocument } from './useLiveData';
import type { Loadable } from './useSubscription';

export interface SessionState {
  status: 'restoring' | 'signed_out' | 'signed_in';
  userId: string | null;
}

const initialState: SessionState = { status: 'restoring', userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: userId }: PayloadAction<string>): SessionState => ({ status: 'signed_in', userId }),
    /** Every slice that holds a user's data resets on this action. */
    signedOut: (): SessionState => ({ status: 'signed_out', userId: null }),
  },
});

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function useSession(): SessionState {
  return useAppSelector((state) => state.session);
}

/** The signed-in user's id. It is empty during the render that follows a sign-out. */
export function useUserId(): string {
  return useAppSelector((state) => state.session.userId ?? '');
}

/** The user document, whose `role` selects the navigator. It is cached, so the app opens offline. */
export function useCurrentUser(): Loadable<User | null> {
  const userId = useUserId();
  return useLiveDocument<User>(userId ? `${collectionPaths.users}/${userId}` : null, { isPersisted: true });
}

/** Signs out and erases everything that the client stored on the device. */
export async function signOutAndClearDevice({ auth, storage }: Client): Promise<void> {
  await signOut(auth);
  await storage.clear();
}

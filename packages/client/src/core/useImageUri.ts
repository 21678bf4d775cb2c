import { DomainError, type ImagePath } from '@oriole/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Bytes, doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import { awaitRequest } from './callFunction';
import { useClient } from './client';
import type { Loadable } from './useSubscription';

async function fetchImageUri(firestore: Firestore, imagePath: ImagePath): Promise<string> {
  const snapshot = await awaitRequest(getDocFromServer(doc(firestore, imagePath)));
  const bytes: unknown = snapshot.get('bytes');
  if (!(bytes instanceof Bytes)) {
    throw new DomainError('not_found', `${imagePath} has no bytes`);
  }
  return `data:${String(snapshot.get('contentType'))};base64,${bytes.toBase64()}`;
}

/** Loads a stored image as a data URI. */
export function useImageUri(imagePath: ImagePath | null): Loadable<string> {
  const { firestore } = useClient();
  return useQuery<string, DomainError>({
    queryKey: ['image', imagePath],
    queryFn: imagePath === null ? skipToken : () => fetchImageUri(firestore, imagePath),
    staleTime: Infinity,
  });
}

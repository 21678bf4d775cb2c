import { hashKey } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useClient } from './client';

export interface RequestIds {
  /** Returns the same id while `input` is unchanged, so that a repeated tap or a retry is one mutation. */
  getRequestId: (input: unknown) => string;
  /** Call after success, so that the same input can be sent again as a new mutation. */
  resetRequestId: () => void;
}

export function useRequestId(): RequestIds {
  const { createId } = useClient();
  const lastRequest = useRef<{ inputHash: string; id: string } | null>(null);

  return useMemo(
    () => ({
      getRequestId: (input) => {
        const inputHash = hashKey([input]);
        if (lastRequest.current?.inputHash !== inputHash) {
          lastRequest.current = { inputHash, id: createId() };
        }
        return lastRequest.current.id;
      },
      resetRequestId: () => {
        lastRequest.current = null;
      },
    }),
    [createId],
  );
}

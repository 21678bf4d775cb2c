import { useClient, type Loadable } from '@oriole/client/core';
import type { DomainError, Driver, TrainingAnswers } from '@oriole/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export const APPLICATION_STEPS = ['vehicle', 'documents', 'training'] as const;

/** What the driver has entered and the server does not hold yet. Stored as JSON. */
export interface ApplicationDraft {
  step: (typeof APPLICATION_STEPS)[number];
  marketId: string;
  vehicleTypeId: string | null;
  plate: string;
  lessonIndex: number;
  answers: Partial<TrainingAnswers>;
}

export type DraftUpdater = (changes: Partial<ApplicationDraft>) => void;

function getStorageKey(userId: string): string {
  return `applicationDraft:${userId}`;
}

/** The stored draft, or a new one that starts from the driver's last application. */
export function useStoredDraft({ userId, marketId, vehicleTypeId, plate }: Driver): Loadable<ApplicationDraft> {
  const { storage } = useClient();
  return useQuery<ApplicationDraft, DomainError>({
    queryKey: [getStorageKey(userId)],
    queryFn: async () => {
      const storedDraft = JSON.parse(
        (await storage.getItem(getStorageKey(userId))) ?? '{}',
      ) as Partial<ApplicationDraft>;
      return { step: 'vehicle', marketId, vehicleTypeId, plate, lessonIndex: 0, answers: {}, ...storedDraft };
    },
    gcTime: 0,
  });
}

/** Holds the draft, and stores every change. */
export function useApplicationDraft(userId: string, initialDraft: ApplicationDraft): [ApplicationDraft, DraftUpdater] {
  const { storage } = useClient();
  const [draft, setDraft] = useState(initialDraft);

  useEffect(() => {
    void storage.setItem(getStorageKey(userId), JSON.stringify(draft));
  }, [storage, userId, draft]);

  return [draft, (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes }))];
}

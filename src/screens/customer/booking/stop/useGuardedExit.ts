import { useEffect, useState, type ReactElement } from 'react';
import { useDiscardGuard } from '@/components';

export interface GuardedExit {
  discardDialog: ReactElement;
  /** Lifts the guard, then runs `navigate`. */
  exit: (navigate: () => void) => void;
}

/** Asks before unsaved changes are discarded, except when the form itself leaves after saving. */
export function useGuardedExit(isDirty: boolean): GuardedExit {
  const [pendingExit, setPendingExit] = useState<{ navigate: () => void } | null>(null);
  const discardDialog = useDiscardGuard(isDirty && pendingExit === null);

  useEffect(() => pendingExit?.navigate(), [pendingExit]);

  return { discardDialog, exit: (navigate) => setPendingExit({ navigate }) };
}

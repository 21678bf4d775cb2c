import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker, type Location } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      description={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

/** The browser asks, in its own words, before it reloads or closes the tab. */
function useUnloadGuard(isDirty: boolean): void {
  useBeforeUnload((event) => {
    if (isDirty) {
      event.preventDefault();
    }
  });
}

interface DiscardGuard {
  /** Use it as the dialog's `onClose`. */
  requestClose: () => void;
  /** Render it inside the dialog. */
  discardDialog: ReactElement | null;
}

/** Asks before a dialog with typed text closes. */
export function useDiscardGuard(isDirty: boolean, onClose: () => void): DiscardGuard {
  const [isAsking, setIsAsking] = useState(false);
  useUnloadGuard(isDirty);
  return {
    requestClose: () => (isDirty ? setIsAsking(true) : onClose()),
    discardDialog: isAsking ? <DiscardDialog onDiscard={onClose} onKeep={() => setIsAsking(false)} /> : null,
  };
}

interface NavigationGuardProps {
  isDirty: boolean;
  /** True for a destination that keeps the text on screen. */
  isTextKept?: (nextLocation: Location) => boolean;
}

/** Asks before the user leaves a page with typed text. The router supports one at a time. */
export function NavigationGuard({ isDirty, isTextKept }: NavigationGuardProps): ReactElement | null {
  const blocker = useBlocker(({ nextLocation }) => isDirty && !isTextKept?.(nextLocation));
  useUnloadGuard(isDirty);
  return blocker.state === 'blocked' ? <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} /> : null;
}

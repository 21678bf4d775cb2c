import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuard {
  /** Use it as the dialog's `onClose`. */
  requestClose: () => void;
  /** Render it inside the dialog. */
  discardDialog: ReactElement | null;
}

/** Asks before a dialog with typed text closes. */
export function useDiscardGuard(isDirty: boolean, onClose: () => void): DiscardGuard {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  return {
    requestClose: () => (isDirty ? setIsAsking(true) : onClose()),
    discardDialog: isAsking ? (
      <ConfirmDialog
        title={t('common.discard.title')}
        description={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsAsking(false)}
      />
    ) : null,
  };
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'description' | 'width' | 'onClose'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string | null;
  onConfirm: () => unknown;
  /** Form fields. Enter in one of them confirms. */
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      onSubmit={() => onConfirm()}
      footer={
        <>
          <Button variant="secondary" onClick={dialogProps.onClose}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button type="submit" variant={isDestructive ? 'destructive' : 'primary'} isLoading={isLoading}>
            {confirmLabel}
          </Button>
        </>
      }
    >
      {(children || error) && (
        <div className="space-y-4">
          {children}
          {error && <Notice tone="error">{error}</Notice>}
        </div>
      )}
    </Dialog>
  );
}

import { DialogBackdrop, DialogPanel, DialogTitle, Dialog as HeadlessDialog } from '@headlessui/react';
import { clsx } from 'clsx';
import { close } from 'ionicons/icons';
import type { FormEvent, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';

const WIDTH_CLASSES = { small: 'max-w-md', medium: 'max-w-xl', large: 'max-w-4xl', wide: 'max-w-7xl' };

export interface DialogProps {
  title: string;
  description?: string;
  /** Runs on Escape, on the close button and on a click outside. */
  onClose: () => void;
  /** Runs when the form around the content and the footer is submitted. */
  onSubmit?: (event: FormEvent) => unknown;
  footer?: ReactNode;
  width?: keyof typeof WIDTH_CLASSES;
  children?: ReactNode;
}

function DialogContent({ title, description, onClose, onSubmit, footer, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const Container = onSubmit ? 'form' : 'div';

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    // React events bubble through the portal to any form that renders this dialog.
    event.stopPropagation();
    onSubmit?.(event);
  }

  return (
    <Container {...(onSubmit && { onSubmit: handleSubmit, noValidate: true })} className="flex min-h-0 flex-1 flex-col">
      <div className="flex items-start gap-4 px-6 pt-5">
        <div className="min-w-0 flex-1 pt-1.5">
          <DialogTitle className="break-words text-title-small">{title}</DialogTitle>
          {description && <p className="mt-1 text-pretty text-secondary">{description}</p>}
        </div>
        <IconButton icon={close} label={t('common.close')} onClick={onClose} />
      </div>
      <div
        className={clsx(
          'relative min-h-0 flex-1 overflow-y-auto px-6',
          children ? 'pb-6 pt-4 has-[>div:empty:only-child]:pt-0' : 'pb-5',
        )}
      >
        {children}
      </div>
      {footer && <div className="flex flex-wrap items-center justify-end gap-2 border-t px-6 py-4">{footer}</div>}
    </Container>
  );
}

const BACKDROP_CLASSES = 'fixed inset-0 bg-scrim transition duration-150 starting:opacity-0';
const PANEL_CLASSES = 'flex w-full flex-col bg-background shadow-floating transition duration-200';

/** A modal that is open while it is rendered. The element with `data-autofocus` takes the focus. */
export function Dialog({ width = 'small', ...props }: DialogProps): ReactElement {
  return (
    <HeadlessDialog open onClose={props.onClose} className="fixed inset-0 z-40 flex items-center justify-center p-4">
      <DialogBackdrop className={BACKDROP_CLASSES} />
      <DialogPanel
        className={clsx(PANEL_CLASSES, 'relative max-h-full rounded-sheet starting:scale-95', WIDTH_CLASSES[width])}
      >
        <DialogContent {...props} />
      </DialogPanel>
    </HeadlessDialog>
  );
}

/** A `Dialog` along the right edge of the window. */
export function Drawer({ width = 'small', ...props }: DialogProps): ReactElement {
  return (
    <HeadlessDialog open onClose={props.onClose} className="fixed inset-0 z-40 flex justify-end">
      <DialogBackdrop className={BACKDROP_CLASSES} />
      <DialogPanel className={clsx(PANEL_CLASSES, 'relative starting:translate-x-full', WIDTH_CLASSES[width])}>
        <DialogContent {...props} />
      </DialogPanel>
    </HeadlessDialog>
  );
}

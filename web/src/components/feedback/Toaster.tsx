import { alertCircle, checkmarkCircle } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster as SonnerToaster } from 'sonner';
import { Icon } from '../controls/Icon';

/** Shows the messages that `toast`, `toast.success` and `toast.error` from sonner receive. */
export function Toaster(): ReactElement {
  const { t } = useTranslation('web');
  return (
    <SonnerToaster
      position="bottom-center"
      containerAriaLabel={t('states.notifications')}
      icons={{
        success: <Icon icon={checkmarkCircle} className="text-dark-success" />,
        error: <Icon icon={alertCircle} className="text-dark-error" />,
      }}
      toastOptions={{
        unstyled: true,
        classNames: {
          toast:
            'dark flex w-full items-center gap-3 rounded-card bg-foreground px-4 py-3.5 font-sans text-body-small font-medium text-inverse shadow-floating print:hidden',
          content: 'min-w-0 flex-1 break-words',
          description: 'font-normal text-dark-muted',
          actionButton: 'shrink-0 font-semibold text-brand',
        },
      }}
    />
  );
}

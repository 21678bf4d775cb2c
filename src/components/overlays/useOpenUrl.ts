import { useTranslation } from 'react-i18next';
import { useServices } from '@/services';
import { showToast } from './toast';

/** Opens a URL in the app that handles it, and shows a toast when there is none. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => {
    links.openUrl(url).catch(() => showToast({ tone: 'error', message: t('common.linkFailed') }));
  };
}

import { copyOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { IconButton } from './IconButton';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation('web');

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      toast.success(t('clipboard.copied'));
    } catch {
      toast.error(t('clipboard.failed'));
    }
  }

  return <IconButton icon={copyOutline} label={t('clipboard.copy', { label })} onClick={copyText} />;
}

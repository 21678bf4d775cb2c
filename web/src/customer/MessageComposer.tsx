import { TEXT_LIMITS } from '@oriole/domain';
import { send } from 'ionicons/icons';
import type { FormEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../components';

interface MessageComposerProps {
  label: string;
  text: string;
  onTextChange: (text: string) => void;
  onSend: () => void;
  isSending?: boolean;
  error?: string | null;
}

export function MessageComposer({
  label,
  text,
  onTextChange,
  onSend,
  isSending = false,
  error,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const canSend = text.trim() !== '' && !isSending;

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    if (canSend) {
      onSend();
    }
  }

  return (
    <form onSubmit={handleSubmit} className="flex items-start gap-2">
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        data-autofocus
        autoComplete="off"
        maxLength={TEXT_LIMITS.message}
        className="flex-1"
        value={text}
        readOnly={isSending}
        error={error}
        onChange={({ target }) => onTextChange(target.value)}
      />
      <IconButton type="submit" variant="primary" icon={send} label={t('tracking.chat.send')} disabled={!canSend} />
    </form>
  );
}

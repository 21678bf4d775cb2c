import { TEXT_LIMITS, type SupportRequest } from '@oriole/domain';
import { checkmark, send } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Button, NavigationGuard, TextArea } from '../../components';
import { useStaffTranslate } from '../locales';
import { REQUEST_PARAM } from '../paths';
import { useStaffAction } from '../shared/useStaffAction';

export function ReplyForm({ request }: { request: SupportRequest }): ReactElement {
  const t = useStaffTranslate();
  const [text, setText] = useState('');
  const clearText = (): void => setText('');
  const reply = useStaffAction('answerSupportRequest', t('staff:support.sent'), clearText);
  const closure = useStaffAction('answerSupportRequest', t('staff:support.closed'), clearText);
  const input = { requestId: request.id, text: text.trim() };
  const hasText = input.text !== '';

  return (
    <div className="space-y-3 border-t px-desktop-gutter py-4">
      <TextArea
        label={t('staff:support.reply')}
        isLabelHidden
        placeholder={t('staff:support.replyPlaceholder')}
        maxLength={TEXT_LIMITS.message}
        value={text}
        readOnly={reply.isLoading || closure.isLoading}
        error={reply.error ?? closure.error}
        onChange={({ target }) => setText(target.value)}
      />
      <div className="flex flex-wrap justify-end gap-2">
        <Button
          variant="secondary"
          icon={checkmark}
          disabled={reply.isLoading || (!hasText && request.status === 'closed')}
          isLoading={closure.isLoading}
          onClick={() => closure.run({ ...input, shouldClose: true })}
        >
          {t(hasText ? 'staff:support.sendAndClose' : 'staff:support.close')}
        </Button>
        <Button
          icon={send}
          disabled={!hasText || closure.isLoading}
          isLoading={reply.isLoading}
          onClick={() => reply.run({ ...input, shouldClose: false })}
        >
          {t('staff:support.send')}
        </Button>
      </div>
      <NavigationGuard
        isDirty={hasText}
        isTextKept={({ search }) => new URLSearchParams(search).get(REQUEST_PARAM) === request.id}
      />
    </div>
  );
}

import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { Tag } from '../feedback/Tag';

export interface MessageListItem {
  id: string;
  /** `event` is a line from the system, such as "Picked up at 9:56 am". */
  side: 'own' | 'other' | 'event';
  text: string;
  /** The time, and the sender where it is not obvious. */
  caption?: string;
}

function MessageBubble({ side, text, caption }: MessageListItem): ReactElement {
  if (side === 'event') {
    return <Tag className="self-center">{text}</Tag>;
  }
  const isOwn = side === 'own';
  return (
    <div className={clsx('flex max-w-[80%] flex-col gap-1', isOwn ? 'items-end self-end' : 'items-start self-start')}>
      <p
        className={clsx(
          'whitespace-pre-wrap rounded-bubble px-4 py-2.5 [overflow-wrap:anywhere]',
          isOwn ? 'rounded-br-plate bg-brand' : 'rounded-bl-plate bg-surface-muted',
        )}
      >
        {text}
      </p>
      {caption && <p className="px-1 text-caption text-muted">{caption}</p>}
    </div>
  );
}

interface MessageListProps {
  label: string;
  /** Oldest first. */
  messages: readonly MessageListItem[];
  className?: string;
}

/** A scrolling conversation that follows its newest message. */
export function MessageList({ label, messages, className }: MessageListProps): ReactElement {
  const logRef = useRef<HTMLDivElement>(null);
  const lastMessageId = messages.at(-1)?.id;

  useEffect(() => {
    logRef.current?.scrollTo({ top: logRef.current.scrollHeight });
  }, [lastMessageId]);

  return (
    <div
      ref={logRef}
      role="log"
      aria-label={label}
      tabIndex={0}
      className={clsx(
        'flex min-h-0 flex-col gap-3 overflow-y-auto !-outline-offset-2 [&>:first-child]:mt-auto',
        className,
      )}
    >
      {messages.map((message) => (
        <MessageBubble key={message.id} {...message} />
      ))}
    </div>
  );
}

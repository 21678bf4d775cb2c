import type { StopKind, StopStatus } from '@oriole/domain';
import { clsx } from 'clsx';
import { arrowUndo, arrowUp, checkmark, close } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../controls/Icon';

export interface StopIdentity {
  kind: StopKind;
  /** The stop's index in the route, which a drop-off shows as its number. */
  seq: number;
  status?: StopStatus;
}

function getBadgeStyle({ kind, seq, status }: StopIdentity): { className: string; content: ReactNode } {
  if (status === 'done') {
    return { className: 'bg-success text-inverse', content: <Icon icon={checkmark} size="sm" /> };
  }
  if (status === 'failed') {
    return { className: 'bg-error text-inverse', content: <Icon icon={close} size="sm" /> };
  }
  if (kind === 'dropoff') {
    return { className: 'bg-brand text-on-brand', content: seq };
  }
  return {
    className: 'bg-foreground text-brand',
    content: <Icon icon={kind === 'pickup' ? arrowUp : arrowUndo} size="xs" />,
  };
}

export function StopBadge({ stop, className }: { stop: StopIdentity; className?: string }): ReactElement {
  const { t } = useTranslation();
  const style = getBadgeStyle(stop);
  return (
    <span
      role="img"
      aria-label={t(`catalog.stopKinds.${stop.kind}`, { number: stop.seq })}
      className={clsx(
        'flex size-stop-badge shrink-0 items-center justify-center rounded-pill text-caption font-bold',
        style.className,
        className,
      )}
    >
      {style.content}
    </span>
  );
}

export interface StopListItem extends StopIdentity {
  title: ReactNode;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function StopList({ stops, className }: { stops: readonly StopListItem[]; className?: string }): ReactElement {
  return (
    <ol className={className}>
      {stops.map((stop) => (
        <li key={stop.seq} className="group flex break-inside-avoid gap-3">
          <div className="flex flex-col items-center">
            <StopBadge stop={stop} />
            <span
              className={clsx(
                'my-1 w-0.5 flex-1 rounded-pill group-last:hidden',
                stop.status === 'done' ? 'bg-success' : 'bg-connector',
              )}
            />
          </div>
          <div className="flex min-w-0 flex-1 items-start gap-3 pb-4 group-last:pb-0">
            <div className="min-w-0 flex-1 break-words pt-0.5">
              <div className="font-semibold">{stop.title}</div>
              {stop.subtitle && <div className="text-caption text-muted">{stop.subtitle}</div>}
            </div>
            {stop.trailing}
          </div>
        </li>
      ))}
    </ol>
  );
}

/** A stop's `trailing` time. That of the stop that the driver is heading to is bold. */
export function StopTime({ text, isCurrent }: { text: string; isCurrent: boolean }): ReactElement {
  return (
    <span className={clsx('whitespace-nowrap pt-0.5 tabular-nums', isCurrent ? 'font-bold' : 'text-muted')}>
      {text}
    </span>
  );
}

import { clsx } from 'clsx';
import { alertCircle, checkmarkCircle, informationCircle } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconSource } from '../controls/Icon';
import { TONE_CLASSES } from './Tag';

const TONE_ICONS = { neutral: informationCircle, warning: alertCircle, success: checkmarkCircle, error: alertCircle };

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconSource;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** An inline message that screen readers announce. */
export function Notice({ tone = 'warning', icon, action, className, children }: NoticeProps): ReactElement {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={clsx('flex items-center gap-2.5 rounded-inset px-3.5', TONE_CLASSES[tone], className)}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} />
      <div className="min-w-0 flex-1 break-words py-3 font-medium">{children}</div>
      {action}
    </div>
  );
}

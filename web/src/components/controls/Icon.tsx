import { clsx } from 'clsx';
import type { ReactElement } from 'react';

const DATA_URI_PREFIX = 'data:image/svg+xml;utf8,';

/** A constant imported from `ionicons/icons`. It is rendered as markup, so it must never hold user input. */
export type IconSource = string;

const SIZE_CLASSES = { xs: 'size-3.5', sm: 'size-4', md: 'size-5', lg: 'size-6', xl: 'size-8' };

interface IconProps {
  icon: IconSource;
  size?: keyof typeof SIZE_CLASSES;
  className?: string;
}

/** A decorative icon in the current text colour. */
export function Icon({ icon, size = 'md', className }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className={clsx('inline-block shrink-0', SIZE_CLASSES[size], className)}
      dangerouslySetInnerHTML={{ __html: icon.slice(DATA_URI_PREFIX.length) }}
    />
  );
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Artwork, type ArtworkName } from '../delivery/Artwork';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({ artwork, title, message, children, className }: EmptyStateProps): ReactElement {
  return (
    <div className={clsx('m-auto flex max-w-md flex-col items-center px-6 py-10 text-center', className)}>
      <Artwork name={artwork} className="aspect-[6/5] w-56" />
      <h2 className="mt-4 text-title-small">{title}</h2>
      <p className="mt-2 text-balance text-body text-secondary">{message}</p>
      {children && <div className="mt-6 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}
